// Usage: node scripts/content/exams/check.js [N3 or N3/1 …] [--words]. See content/exams/README.md.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import _ from 'lodash';
import { report } from '../checks/report.js';
import { JMDICT_FILE } from '../sources/catalogue.js';
import { chooseSources } from '../sources/chooseSources.js';
import { readJmdict } from '../sources/readJmdict.js';
import { checkExams } from './checkExams.js';
import { builtSplitter, loadNamedPapers } from './namedPapers.js';

const { values: flags, positionals } = parseArgs({
  options: { words: { type: 'boolean' } },
  allowPositionals: true,
});
const sourcesDir = chooseSources(process.env.CONTENT_SOURCES).origin?.dir;
if (!sourcesDir) {
  console.error('The check needs JMdict. See docs/content.md.');
  process.exit(1);
}
const { keys, content } = await loadNamedPapers(positionals);
const { entries } = await readJmdict(join(sourcesDir, JMDICT_FILE));
for (const { figures, faults, hardWords } of checkExams(keys, content, entries, builtSplitter())) {
  report(figures, faults);
  if (!flags.words) continue;
  const counted = _.orderBy(Object.entries(_.countBy(hardWords)), 1, 'desc');
  console.log(`     ${counted.map(([word, n]) => (n > 1 ? `${word}×${n}` : word)).join(' ')}`);
}
