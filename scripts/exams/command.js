// Usage: npm run -s exam -- N3 1. Prints a line of JSON for each question of that paper.
import { BLUEPRINTS, PAPERS } from '../../src/core/exams/blueprints.js';
import { underlinedText, withoutMarkup } from '../../src/core/exams/examText.js';
import { plainPassage } from '../../src/core/exams/paper.js';
import { questionsOf } from '../../src/core/exams/sitting.js';
import { TRACKS } from '../../src/core/lessons/tracks.js';
import { getPaper } from '../../src/data/content/exams.js';
import { buildPaths } from '../content/buildFolder.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';

const [name = '', number, ...rest] = process.argv.slice(2);
const track = TRACKS.find((known) => known === name.toUpperCase());
const paper = Number(number);
if (!track || !PAPERS.includes(paper) || rest.length) {
  console.error(
    `Usage: npm run -s exam -- LEVEL PAPER\nLEVEL is one of ${TRACKS.join(', ')}; PAPER is one of ${PAPERS.join(', ')}.`,
  );
  process.exit(1);
}

const db = openNodeDatabase(buildPaths('build').database, { readOnly: true });
const sets = (await getPaper(db, { track, paper })) ?? [];
for (const section of BLUEPRINTS[track].sections) {
  for (const { set, question } of questionsOf(sets, section)) {
    const { prompt, picture, options, answer } = question;
    const line = {
      section: section.id,
      type: set.type,
      text: plainPassage(set),
      prompt: picture ? `(A picture: ${prompt.english})` : underlinedText(prompt.markup),
      options: options.map(withoutMarkup),
      answer,
    };
    console.log(JSON.stringify(line));
  }
}
