/** JMdict describes these codes for linguists. The rest of its descriptions are plain enough. */
const PLAIN_NAMES = new Map(
  Object.entries({
    'adj-f': 'used before a noun',
    'adj-i': 'i-adjective',
    'adj-ix': 'i-adjective (irregular)',
    'adj-na': 'na-adjective',
    'adj-no': 'no-adjective',
    'adj-pn': 'used before a noun',
    'adj-t': 'taru-adjective',
    adv: 'adverb',
    'adv-to': 'adverb with "to"',
    aux: 'auxiliary',
    'aux-adj': 'auxiliary adjective',
    'aux-v': 'auxiliary verb',
    conj: 'conjunction',
    cop: 'copula',
    ctr: 'counter',
    exp: 'expression',
    int: 'interjection',
    n: 'noun',
    'n-pref': 'noun used as a prefix',
    'n-suf': 'noun used as a suffix',
    num: 'number',
    pn: 'pronoun',
    pref: 'prefix',
    prt: 'particle',
    suf: 'suffix',
    v1: 'ichidan verb',
    'v1-s': 'ichidan verb (irregular)',
    vi: 'intransitive',
    vk: 'irregular verb (kuru)',
    vs: 'suru verb',
    'vs-i': 'irregular verb (suru)',
    'vs-s': 'suru verb (special)',
    vt: 'transitive',
    vz: 'zuru verb',

    fam: 'familiar',
    fem: 'feminine speech',
    form: 'formal or literary',
    hon: 'respectful',
    hum: 'humble',
    id: 'idiom',
    joc: 'humorous',
    male: 'masculine speech',
    'on-mim': 'sound or mimetic word',
    pol: 'polite',
    uk: 'usually written in kana',
    vulg: 'vulgar',
    yoji: 'four-kanji idiom',

    ateji: 'kanji used for their sound',
    gikun: 'special reading',
    iK: 'irregular kanji',
    ik: 'irregular kana',
    io: 'irregular kana ending',
    oK: 'outdated kanji',
    ok: 'outdated kana',
    rK: 'rare kanji',
    rk: 'rare kana',
  }),
);

/**
 * A JMdict code in words that a learner understands.
 * @param {string} code
 * @param {Map<string, string>} descriptions From JMdict's DTD.
 */
export function tagName(code, descriptions) {
  if (/^v5[a-z]$/.test(code)) return 'godan verb';
  if (code.startsWith('v5')) return 'godan verb (irregular)';
  if (/^v[24]/.test(code)) return 'classical verb';
  return PLAIN_NAMES.get(code) ?? descriptions.get(code)?.replace(/-ben$/, ' dialect') ?? code;
}
