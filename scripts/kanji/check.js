// Checks the written kanji without building the dictionary. See content/kanji/README.md.
import { parseArgs } from 'node:util';
import { ContentError } from '../content/ContentError.js';
import { CONTENT_DIR, readCourse } from '../content/course/readCourse.js';
import { checkKanji } from '../content/kanji/checks/checkKanji.js';
import { SOURCES } from '../content/sources/catalogue.js';
import { chooseSources } from '../content/sources/chooseSources.js';
import { readCharacters, readSources } from '../content/sources/readSources.js';

const { values, positionals } = parseArgs({
  options: { doubts: { type: 'boolean' } },
  allowPositionals: true,
});
/** @param {string} line */
const isAskedFor = (line) => !positionals.length || positionals.some((name) => line.includes(name));

try {
  const dir = chooseSources(process.env.CONTENT_SOURCES).origin?.dir;
  if (!dir) throw new ContentError('The check needs the sources. See docs/content.md.');
  const course = readCourse(CONTENT_DIR);
  const { jmdict } = await readSources(dir, SOURCES);
  const { faults, doubts } = await checkKanji(
    course,
    jmdict.entries,
    await readCharacters(dir, SOURCES),
  );
  for (const fault of faults.filter(isAskedFor)) console.log(fault);
  if (values.doubts) for (const doubt of doubts.filter(isAskedFor)) console.log(`? ${doubt}`);
  console.log(
    `${course.kanji.pages.size} kanji: ${faults.length} faults, ${doubts.length} doubts.`,
  );
  if (faults.length) process.exitCode = 1;
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
