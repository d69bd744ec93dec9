import truncate from 'lodash/truncate.js';
import { cleanText } from '../reading/paragraphs.js';
import { sentencesOf } from '../reading/sentences.js';
import { hasJapanese } from '../text/japanese.js';
import { charactersOver } from '../text/textLimit.js';
import { countOf } from '../text/wording.js';
import { LONGEST_TEXT } from './article.js';

const TITLE_LENGTH = 40;

/**
 * A paste as it is kept, or what is wrong with it.
 * @param {string} pasted
 * @returns {{ title: string, body: string, fault?: undefined } | { fault: string }}
 */
export function checkOwnText(pasted) {
  const body = cleanText(pasted).trim();
  if (!body) return { fault: 'Paste or type some Japanese first.' };
  if (charactersOver(pasted, LONGEST_TEXT)) {
    return {
      fault: `This is longer than ${countOf(LONGEST_TEXT, 'character')}. Paste it in parts.`,
    };
  }
  if (!hasJapanese(body)) return { fault: 'There is no kana or kanji in this text.' };
  const [line] = body.split('\n', 1);
  const sentence = line.slice(0, sentencesOf(line)[0].end);
  return { title: truncate(sentence, { length: TITLE_LENGTH, omission: '…' }), body };
}
