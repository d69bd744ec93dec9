import escapeRegExp from 'lodash/escapeRegExp.js';
import { fold } from '../fold.js';
import { gramsIn } from '../indexKeys.js';
import { BAND, probe } from '../probes.js';
import { EDGE } from '../terms.js';

const WILDCARD = /[?*？＊]/;
const PATTERN = /^[ぁ-ゖァ-ヶー々\p{Script=Han}?*]{2,16}$/u;

/** A last question mark ends a sentence. It is a wildcard too only after a few kanji: 自動?. */
const ONLY_ASKS = /^[^?*]+\?$/;
const MAY_LACK_A_KANJI = /^\p{Script=Han}{1,3}\?$/u;

/** No term has a tab or a line break in it. */
const ONE_CHARACTER = '[^\t\n]';

/** `?` for one character and `*` for any, beside Japanese: 図?館, *的. @type {import('../ways.js').LiteralWay} */
export function asWildcards({ text, isJapanese }) {
  if (!isJapanese || !WILDCARD.test(text)) return [];
  const typed = text.normalize('NFKC').trim();
  if (!PATTERN.test(typed) || (ONLY_ASKS.test(typed) && !MAY_LACK_A_KANJI.test(typed))) return [];

  // With stars run together, a pattern cannot take long to fail.
  const pattern = typed
    .replace(/[?*]*\*[?*]*/g, (run) => `${run.replace(/\*/g, '')}*`)
    .replace(/[^?*]+/g, fold);
  const whole = EDGE + pattern + EDGE;
  const source = whole.replace(/[?*]|[^?*]+/g, (part) => {
    if (part === '?') return ONE_CHARACTER;
    return part === '*' ? `${ONE_CHARACTER}*` : escapeRegExp(part);
  });
  const pieces = whole.split(/[?*]+/).filter((piece) => piece !== EDGE);
  return [
    // Near, so that 何? is 何 first.
    probe(BAND.near, whole, {
      pattern: new RegExp(source, 'u'),
      keys: pieces.flatMap(gramsIn),
      glob: `*${whole.replace(/\?/g, ONE_CHARACTER)}*`,
    }),
  ];
}
