// Makes the JSON that NEWS_URL points at. See docs/news.md.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { messageOf } from '../../src/core/faults.js';
import { countOf } from '../../src/core/text/wording.js';
import { getContentInfo } from '../../src/data/content/contentInfo.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { makeFeed } from './makeFeed.js';

const USAGE = `Usage: npm run news -- --out news.json SOURCE…
A source is the address or file of an RSS or Atom feed, or a folder of .txt files.`;

/** npm runs a script in the project's root, wherever it was called. @param {string} path */
const asTyped = (path) =>
  /^https?:\/\//i.test(path) ? path : resolve(process.env.INIT_CWD ?? '', path);

async function run() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      db: { type: 'string', default: 'build/content.db' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!values.out || !positionals.length) throw new Error(USAGE);
  const db = openNodeDatabase(values.db, { readOnly: true });
  if ((await getContentInfo(db)).kind !== 'full') {
    console.error(
      'This is the starter dictionary, so fewer words get furigana. See docs/content.md.',
    );
  }
  const out = asTyped(values.out);
  const count = await makeFeed({
    sources: positionals.map(asTyped),
    out,
    db,
    report: console.error,
  });
  console.log(`Wrote ${countOf(count, 'article')} to ${out}.`);
}

await run().catch((error) => {
  console.error(`${messageOf(error)}\nNothing was written.`);
  process.exitCode = 1;
});
