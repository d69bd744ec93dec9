// Usage: node scripts/content/grammar/order.js [--tracks]. See content/grammar/README.md.
import { parseArgs } from 'node:util';
import { openDictionary } from '../../search/openDictionary.js';
import { report } from '../checks/report.js';
import { CONTENT_DIR, readCourse } from '../course/readCourse.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { checkOrder, lessonsOf, TRACKS_CHECKED } from './checkOrder.js';
import { readGrammar } from './readGrammar.js';

const { values: flags } = parseArgs({ options: { tracks: { type: 'boolean' } } });
const [course, grammar] = [readCourse(CONTENT_DIR), readGrammar(CONTENT_DIR)];

if (flags.tracks) {
  for (const track of TRACKS_CHECKED) {
    for (const { id } of lessonsOf(track, { course, grammar })) console.log(`${track}\t${id}`);
  }
} else {
  const { figures, faults, list } = await checkOrder({
    contentDir: CONTENT_DIR,
    course,
    grammar,
    db: await openDictionary(),
    tokenize: await loadTokenizer(),
  });
  list.forEach((line) => console.log(line));
  report(figures, faults);
}
