// Usage: npm run -s answer < answers.jsonl. Judges each {"id", "typed"} as a word's recall card does.
import * as v from 'valibot';
import { judgeRecall } from '../../src/context/review/recallReads.js';
import { wordItem } from '../../src/core/item.js';
import { plainlyShown } from '../../src/core/review/cardContent.js';
import { getSubjects } from '../../src/data/content/subjects.js';
import { answerLines } from '../search/answerLines.js';
import { openDictionary } from '../search/openDictionary.js';

const LINE = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ id: v.pipe(v.union([v.number(), v.string()]), v.toNumber()), typed: v.string() }),
);

const db = await openDictionary();

/** @param {string} error */
function refuse(error) {
  process.exitCode = 1;
  return { verdict: null, error };
}

await answerLines(async (line) => {
  const { success, output } = v.safeParse(LINE, line);
  if (!success)
    return refuse('A line must be JSON with a JMdict number as "id", and a text as "typed".');
  const [subject] = await getSubjects(db, [wordItem(output.id)]);
  if (!subject) return refuse(`The dictionary has no word ${output.id}.`);
  return { verdict: await judgeRecall(db, output.typed, plainlyShown(subject)) };
});
