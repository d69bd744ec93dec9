// Usage: npm run -s import -- FILE. Prints what each row of a word list matches, and stores nothing.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { matchList } from '../../src/context/import/importReads.js';
import { messageOf } from '../../src/core/faults.js';
import { MAX_BYTES, textOfFile } from '../../src/core/import/listText.js';
import { getContentInfo } from '../../src/data/content/contentInfo.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';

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
  const name = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const bytes = statSync(name).size > MAX_BYTES ? null : readFileSync(name);
  const { cards } = await matchList(db, textOfFile({ name, bytes }));
  const lines = cards.map(({ kind, key, headword, reading }) => {
    const id = kind === 'own' ? null : kind === 'word' ? Number(key) : key;
    return JSON.stringify({ id, headword, reading });
  });
  console.log(lines.join('\n'));
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
