// Usage: npm run -s kanji < characters.txt. Prints one line of JSON for each line read. See docs/commands.md.
import { plainAid } from '../../src/core/kanji/kanji.js';
import { getKanji } from '../../src/data/content/kanji.js';
import { answerLines } from '../search/answerLines.js';
import { openDictionary } from '../search/openDictionary.js';

const db = await openDictionary();

await answerLines(async (line) => {
  const char = line.trim();
  const [kanji] = await getKanji(db, [char]);
  if (!kanji) {
    const error = 'A line must be one kanji that the dictionary has.';
    return { char, level: null, meanings: [], parts: [], aid: null, error };
  }
  return {
    char,
    level: kanji.level,
    meanings: kanji.meanings,
    parts: kanji.parts.map(({ shape, name }) => ({ shape, name })),
    aid: kanji.aid && plainAid(kanji.aid),
    sound: kanji.sound,
    readings: [...kanji.on, ...kanji.kun].map(({ text, word }) => ({
      text,
      word: word && describe(word),
    })),
    words: kanji.words.map(describe),
  };
});

/** @param {import('../../src/core/item.js').Face} word */
function describe({ headword, reading, meaning }) {
  return { headword, reading, meaning };
}
