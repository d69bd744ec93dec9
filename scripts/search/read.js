// Usage: npm run -s read < texts.txt. Prints the words of each line as one line of JSON.
import { splitText } from '../../src/data/content/splitText.js';
import { answerLines } from './answerLines.js';
import { openDictionary } from './openDictionary.js';

const db = await openDictionary();

await answerLines(async (text) => {
  const words = (await splitText(db, [{ text }])).map(({ start, end, candidates, reading }) => ({
    start,
    end,
    id: candidates[0].id,
    form: candidates[0].form,
    reading,
  }));
  return { text, words };
});
