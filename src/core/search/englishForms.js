import { VERB_BY_IRREGULAR_FORM } from './irregularVerbs.js';

/** Plurals that no ending explains, each with its singular. */
const IRREGULAR_PLURALS = /** @type {const} */ ([
  [/men$/, 'man'],
  [/children$/, 'child'],
  [/people$/, 'person'],
  [/feet$/, 'foot'],
  [/teeth$/, 'tooth'],
  [/geese$/, 'goose'],
  [/\b([ml])ice$/, '$1ouse'],
  [/\boxen$/, 'ox'],
  [/(phenomen|criteri)a$/, '$1on'],
  [/(bacteri|medi|dat|curricul)a$/, '$1um'],
  [/(cact|fung|stimul|nucle|radi)i$/, '$1us'],
  [/(ind|append)ices$/, '$1ex'],
]);

const PLURALS = /** @type {const} */ ([
  [/(\w[^\Wsui])s$/, '$1'],
  [/(\w{2}[ui])s$/, '$1'], // menus, taxis
  [/(s|x|z|ch|sh|\wo)es$/, '$1'],
  [/zzes$/, 'z'],
  [/(\w)ies$/, '$1y'],
  [/ves$/, 'f'],
  [/ives$/, 'ife'],
  [/(\w{2})ses$/, '$1sis'], // crises
]);

const VERB_ENDINGS = /** @type {const} */ ([
  [/^(\w{3,}|go|do)(?:ing|ed)\b/, '$1'],
  [/^(\w+[^\Waiueo])(?:ing|ed)\b/, '$1e'],
  [/^(\w{2,}(\w))\2(?:ing|ed)\b/, '$1'],
  [/^(\w{2,})ied\b/, '$1y'],
]);

const COMPARISONS = /** @type {const} */ ([
  [/^(\w{3,})e(?:r|st)$/, '$1'],
  [/^(\w{3,}e)(?:r|st)$/, '$1'],
  [/^(\w{2,}(\w))\2e(?:r|st)$/, '$1'],
  [/^(\w{2,})ie(?:r|st)$/, '$1y'],
]);

const NOUN_ENDINGS = /** @type {const} */ ([
  [/^(\w{2,}[^\We])$/, '$1ing'],
  [/^(\w+(?:[aiueo]\w|[cgvzl]))e$/, '$1ing'],
  [/^(\w{3,}(?:t|ss))e?$/, '$1ion'],
  [/^(\w{3,}[rvzt])e$/, '$1ation'],
  [/^(\w{3,}[mtx])$/, '$1ation'],
  [/^(\w{3,})y$/, '$1ication'],
  [/^(\w{4,})$/, '$1ment'],
  [/^(\w{3,}[sv])e$/, '$1al'],
  [/^(\w{3,}[^\We])e?$/, '$1ance'],
  [/^(\w{2,})de$/, '$1sion'],
  [/(fu|vi)se$/, '$1sion'],
  [/sfy$/, 'sfaction'],
  [/duce$/, 'duction'],
  [/ceed$/, 'cess'],
  [/mit$/, 'mission'],
  [/scribe$/, 'scription'],
  [/plain$/, 'planation'],
  [/nounce$/, 'nunciation'],
  [/arry$/, 'arriage'],
]);

const QUALITIES = /** @type {const} */ ([
  [/^(\w{2,}[^\Wy])$/, '$1ness'],
  [/^(\w{4,})y$/, '$1iness'],
  [/gry$/, 'ger'],
  [/^(\w{4,}[ae]n)t$/, '$1ce'],
  [/^(\w{4,})ful$/, '$1'],
  [/^(\w{4,}[ai]b)le$/, '$1ility'],
  [/^(\w{4,})ous$/, '$1osity'],
  [/^(\w{4,}ous)$/, '$1y'],
]);

/** British spellings, each with the American one, which every gloss has. */
const BRITISH_SPELLINGS = /** @type {const} */ ([
  [/(\w{3})our/g, '$1or'],
  [/(\w{2}[tb])re\b/g, '$1er'],
  [/(\w{3}[iy])s(e|ation)\b/g, '$1z$2'],
  [/(def|off|lic)ence\b/g, '$1ense'],
  [/(\w{3})ogue\b/g, '$1og'],
  [/(\w{3}e)ll(er|ing|ed)\b/g, '$1l$2'],
  [/\bgrey\b/g, 'gray'],
  [/\bpractise\b/g, 'practice'],
  [/\bprogramme\b/g, 'program'],
  [/\baeroplane\b/g, 'airplane'],
  [/\btyre\b/g, 'tire'],
]);

/** @param {string} term @param {readonly (readonly [RegExp, string])[]} rewrites */
const rewrite = (term, rewrites) =>
  rewrites.map(([from, to]) => term.replace(from, to)).filter((other) => other !== term);

/** What the term may be the plural of. Wrong guesses match no gloss. @param {string} term */
export const singularsOf = (term) => [
  ...new Set([...rewrite(term, IRREGULAR_PLURALS), ...rewrite(term, PLURALS)]),
];

/** "run" for "running", "study" for "studied", "wake up" for "woke up". @param {string} term */
export function verbsOf(term) {
  const [first] = term.split(' ', 1);
  const verb = VERB_BY_IRREGULAR_FORM.get(first);
  return verb ? [verb + term.slice(first.length)] : rewrite(term, VERB_ENDINGS);
}

/** "big" for "bigger", "easy" for "easiest". @param {string} term */
export const adjectivesOf = (term) => (/e(?:r|st)$/.test(term) ? rewrite(term, COMPARISONS) : []);

/** "cooking" for "cook", since 料理 has only the noun among its glosses. @param {string} term */
export const nounsOf = (term) => rewrite(term, NOUN_ENDINGS);

/** Adjectives whose noun no ending explains. */
const IRREGULAR_QUALITIES = new Map(
  Object.entries({ proud: 'pride', wise: 'wisdom', ashamed: 'shame', dead: 'death' }),
);

/** "sickness" for "sick" and "hunger" for "hungry", where Japanese uses a noun. @param {string} term */
export const qualitiesOf = (term) =>
  [IRREGULAR_QUALITIES.get(term) ?? rewrite(term, QUALITIES)].flat();

/** @param {string} term */
export const americanSpellingsOf = (term) => rewrite(term, BRITISH_SPELLINGS);

/** @param {string} term */
export const isIrregularForm = (term) => VERB_BY_IRREGULAR_FORM.has(term);

/** Casual English, with the word that the glosses use for it. */
const PLAIN_WORDS = new Map(
  Object.entries({
    hi: 'hello',
    bye: 'goodbye',
    thanks: 'thank you',
    mom: 'mother',
    mum: 'mother',
    dad: 'father',
    grandma: 'grandmother',
    grandpa: 'grandfather',
    kid: 'child',
    bike: 'bicycle',
    fridge: 'refrigerator',
    phone: 'telephone',
    photo: 'photograph',
    plane: 'airplane',
    tv: 'television',
    yeah: 'yes',
  }),
);

/** "my friend" is 友達 too. @param {string} term */
export const plainWordsFor = (term) =>
  [PLAIN_WORDS.get(term) ?? /^(?:my|your) (\w+)$/.exec(term)?.[1] ?? []].flat();

/** "thank you" for "thankyou", among much that is nothing. @param {string} term */
export const partedInTwo = (term) =>
  /^[a-z]{5,20}$/.test(term)
    ? [...term.slice(3)].map((_, at) => `${term.slice(0, at + 2)} ${term.slice(at + 2)}`)
    : [];
