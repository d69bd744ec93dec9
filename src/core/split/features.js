// What the build learns a cost for. A feature is a hash of some facts about a piece, or about two
// pieces side by side, so a change here needs no more than a new build.
/** @import { Passage } from './passage.js' */
/** @import { Piece } from './pieces.js' */
/** @import { Weights } from './weights.js' */

/** Few enough to be stored small, and enough that two features are seldom one. */
const FEATURE_BITS = 26;

/** @param {number} a @param {number} b @param {number} [c] */
export function mix(a, b, c = 0) {
  let hash = Math.imul(a ^ 0x2f6b1d37, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15) ^ b, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13) ^ c, 0xc2b2ae35);
  return Math.imul(hash ^ (hash >>> 16), 0x27d4eb2f) >>> (32 - FEATURE_BITS);
}

/** @param {string} text */
export function hashOf(text) {
  let hash = text.length;
  for (let at = 0; at < text.length; at++) hash = mix(hash, text.charCodeAt(at));
  return hash;
}

/** How far to look for kanji. Where there are none, a word in kana may well be a kanji word. */
const NEARBY = 6;

/** Either end of a text, and any sign that may end a sentence, count as this. So そうなんだ is split as そうなんだ。 is. */
export const STOP = '。';

/** The text around each position, as the features see it. @param {Passage} passage */
export function surroundingsOf({ folded, scripts }) {
  const stopped = folded.replace(/[^\p{L}\d、「」『』()・%?]/gu, (sign) =>
    STOP.repeat(sign.length),
  );
  /** @param {string} text @param {number} at */
  const code = (text, at) => text.charCodeAt(at) || 0;
  /** @param {number} at */
  const letter = (at) => (scripts[at] === '0' ? 1 : code(stopped, at) || code(STOP, 0));
  /** @param {number} at */
  const script = (at) => code(scripts, at) || code(' ', 0);
  return Array.from({ length: folded.length + 1 }, (_, at) => ({
    scriptBefore: script(at - 1),
    scriptFurtherBefore: script(at - 2),
    before: letter(at - 1),
    twoBefore: mix(letter(at - 2), letter(at - 1)),
    // The end of a verb's object, whatever its particle.
    nextButOneBefore: letter(at - 2),
    furtherBefore: mix(letter(at - 3), letter(at - 2)),
    scriptAfter: script(at),
    after: letter(at),
    twoAfter: mix(letter(at), letter(at + 1)),
    furtherAfter: mix(letter(at + 1), letter(at + 2)),
    hasKanji: Number(scripts.slice(Math.max(0, at - NEARBY), at + NEARBY).includes('K')),
  }));
}

/** @typedef {ReturnType<typeof surroundingsOf>} Surroundings */

/** @param {Surroundings} around @param {Piece} piece @param {(feature: number) => void} visit */
export function pieceFeatures(around, { start, end, traits, ending, word, inPhrase }, visit) {
  const { key, kind, role, shape, spelling, own } = traits;
  const left = around[start];
  const right = around[end];
  const scripts = left.scriptBefore * 256 + right.scriptAfter;
  own.forEach(visit);
  visit(mix(1, spelling, left.hasKanji));
  visit(mix(2, shape, scripts));
  visit(mix(3, mix(shape, role), scripts));
  visit(mix(4, key, left.scriptBefore));
  visit(mix(5, key, left.before));
  visit(mix(6, key, left.twoBefore));
  visit(mix(7, key, left.furtherBefore));
  visit(mix(15, key, left.nextButOneBefore));
  visit(mix(16, mix(key, left.before), left.scriptFurtherBefore));
  if (inPhrase) visit(mix(19, inPhrase));
  if (inPhrase) visit(mix(19, inPhrase, role));
  if (!word && end - start > 1) {
    // Names start and end in some characters much more than in others: 田, 子, 郎.
    visit(mix(17, kind, left.after));
    visit(mix(18, kind, right.before));
  }
  visit(mix(8, ending?.key ?? key, right.after));
  visit(mix(9, ending?.key ?? key, right.twoAfter));
  visit(mix(10, ending?.kind ?? kind, right.after));
  if (ending) {
    ending.own.forEach(visit);
    visit(mix(11, key, ending.first));
    visit(mix(12, shape, ending.first));
  } else {
    visit(mix(13, key, right.scriptAfter));
    visit(mix(14, key, right.furtherAfter));
  }
}

/** Stands for either end of the text. */
const EDGE = { key: hashOf(`${STOP} `), kind: hashOf(STOP), role: hashOf(STOP) };

/** @param {Piece | null} before @param {Piece | null} piece @param {(feature: number) => void} visit */
export function joinFeatures(before, piece, visit) {
  const left = before ? (before.ending ?? before.traits) : EDGE;
  const right = piece?.traits ?? EDGE;
  visit(mix(20, left.role, right.role));
  visit(mix(21, left.kind, right.kind));
  visit(mix(22, left.key, right.role));
  visit(mix(23, left.role, right.key));
  visit(mix(24, left.key, right.key));
}

/** @param {number} id An entry's. @param {string} reading */
export const wordKey = (id, reading) => mix(id, hashOf(reading));

/** The feature of an entry's being spelt and read so. @param {number} key @param {string} term */
export const spellingFeature = (key, term) => mix(30, key, hashOf(term));

/** What pieces and joins cost in a passage. @param {Passage} passage @param {Weights} weights */
export function costsIn(passage, weights) {
  const around = surroundingsOf(passage);
  let sum = 0;
  /** @param {number} feature */
  const add = (feature) => {
    sum += weights.get(feature);
  };
  return {
    around,
    /** @param {Piece} piece */
    ofPiece(piece) {
      sum = piece.rarity;
      pieceFeatures(around, piece, add);
      return sum;
    },
    /** @param {Piece | null} before @param {Piece | null} piece */
    ofJoin(before, piece) {
      sum = before?.isNumber && piece ? piece.afterNumber : 0;
      joinFeatures(before, piece, add);
      return sum;
    },
  };
}
