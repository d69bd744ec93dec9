import { writeFileSync } from 'node:fs';
import { MOST_FEED_BYTES, newestOf, readItem } from '../../src/core/news/feed.js';
import { paragraphsText } from '../../src/core/reading/paragraphs.js';
import { hasJapanese } from '../../src/core/text/japanese.js';
import { getVocabulary } from '../../src/data/content/vocabulary.js';
import { loadTokenizer } from '../content/furigana/tokenizer.js';
import { writeAtomically } from '../content/writeAtomically.js';
import { annotate, toRuby } from './annotate.js';
import { estimateLevel } from './estimateLevel.js';
import { readSource } from './readSource.js';

/** @param {import('./readSource.js').Draft} draft */
const toItem = ({ id, title, paragraphs, publishedAt }) => ({
  id,
  title,
  body: paragraphsText(paragraphs),
  publishedAt: new Date(publishedAt).toJSON(),
});

/** Why the app would have no use for it, if so. @param {ReturnType<typeof toItem>} item */
function faultOf(item) {
  if (!item.publishedAt) return 'it has no date';
  if (!hasJapanese(item.body)) return 'it has no Japanese text';
  return readItem(item) ? null : 'its title is missing, or it is too long';
}

/**
 * Writes the feed that the app reads. When it throws, the last feed is untouched.
 * @param {object} options
 * @param {string[]} options.sources
 * @param {string} options.out
 * @param {import('../../src/data/database.js').Database} options.db The dictionary.
 * @param {(line: string) => void} options.report
 */
export async function makeFeed({ sources, out, db, report }) {
  const drafts = (await Promise.all(sources.map(readSource))).flat().filter((draft) => {
    const fault = faultOf(toItem(draft));
    if (fault) report(`Skipped ${JSON.stringify(draft.title.slice(0, 60))}: ${fault}.`);
    return !fault;
  });
  if (!drafts.length) throw new Error('The sources hold no article.');

  const tokenize = await loadTokenizer();
  /** @type {string[]} */
  const lines = [];
  let bytes = '[\n]\n'.length;
  for (const draft of newestOf(drafts)) {
    const paragraphs = await Promise.all(
      draft.paragraphs.map((paragraph) => annotate(paragraph, db, tokenize)),
    );
    const level = estimateLevel(
      await getVocabulary(
        db,
        paragraphs.map((segments) => ({ segments })),
      ),
    );
    const line = JSON.stringify({ ...toItem(draft), level, bodyRuby: toRuby(paragraphs) });
    bytes += Buffer.byteLength(`${line},\n`);
    if (bytes > MOST_FEED_BYTES) {
      report(
        `Left out the older articles, since the app takes ${MOST_FEED_BYTES / 1e6} MB at most.`,
      );
      break;
    }
    lines.push(line);
  }
  await writeAtomically(out, (draft) => writeFileSync(draft, `[\n${lines.join(',\n')}\n]\n`));
  return lines.length;
}
