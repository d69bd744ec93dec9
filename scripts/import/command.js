// Usage: npm run -s import -- FILE. Prints what each row of a word list matches, and stores nothing.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { matchSheets } from '../../src/context/import/importReads.js';
import { messageOf } from '../../src/core/faults.js';
import { getContentInfo } from '../../src/data/content/contentInfo.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { readSourceAt } from './readSourceAt.js';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { db: { type: 'string', default: 'build/content.db' } },
});
if (positionals.length !== 1) {
  console.error('Usage: npm run -s import -- FILE');
  process.exit(2);
}

try {
  const db = openNodeDatabase(values.db, { readOnly: true });
  if ((await getContentInfo(db)).kind !== 'full') {
    console.error('This is the starter dictionary, which lacks most words. Run: npm run content');
  }
  // npm runs a script in the project's root, wherever it was typed.
  const { sheets, collection } = await readSourceAt(
    resolve(process.env.INIT_CWD ?? '.', positionals[0]),
  );
  await collection?.close();
  const lines = (await matchSheets(db, sheets)).map(({ card, note, isDoubtful }) =>
    JSON.stringify({
      id: card.kind === 'own' ? null : card.kind === 'word' ? Number(card.key) : card.key,
      headword: card.spelling ?? card.headword,
      reading: card.reading,
      meaning: card.sense ?? card.meaning,
      intervalDays: note?.cards[0].schedule.intervalDays ?? 0,
      reviews: note?.cards[0].reviews ?? 0,
      doubtful: isDoubtful,
    }),
  );
  console.log(lines.join('\n'));
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
