// Usage: npm run -s draw < drawings.jsonl. Prints one line of JSON for each line read. See docs/commands.md.
import { MOST_STROKES } from '../../src/core/lookup/recognise.js';
import { openRecogniser } from '../../src/data/content/drawingIndex.js';
import { openDictionary } from '../search/openDictionary.js';
import { answerLines, isStroke, MAX_POINTS } from '../writing/strokeLines.js';

const db = await openDictionary();
const [{ kind }] = await db.query('SELECT kind FROM info');
if (kind === 'starter') {
  console.error('Drawing needs the full dictionary. Build it with: npm run content');
  process.exit(1);
}
const recognise = await openRecogniser(db);

await answerLines(
  async ({ strokes }) => {
    if (!Array.isArray(strokes) || strokes.length > MOST_STROKES || !strokes.every(isStroke)) {
      throw new Error(
        `"strokes" must be a list of at most ${MOST_STROKES} strokes, each of at most ${MAX_POINTS} [x, y] pairs.`,
      );
    }
    return { candidates: await recognise(strokes) };
  },
  { candidates: [] },
);
