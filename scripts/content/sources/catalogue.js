/**
 * @typedef {object} SourceFile
 * @property {string} name Its file name, in the cache and in a CONTENT_SOURCES folder.
 * @property {string} url
 * @property {string} [sha256] For a file that never changes. An archive's is of the files read from it.
 * @property {{ bytes: number, entries: number }} [atLeast] For JMdict and KANJIDIC2, which change.
 */

export const JMDICT_FILE = 'JMdict_e_examp.gz';
export const WORD_COUNTS_FILE = 'tubelex-ja-base-pos.tsv.xz';
export const KANJIDIC_FILE = 'kanjidic2.xml.gz';
export const KANJIVG_FILE = 'kanjivg-20250816-main.zip';
export const KANJI_LEVELS_FILE = 'JLPT_kanji_ALL.csv';
export const OPEN_JTALK_FILE = 'open_jtalk-1.11.tar.gz';

const LISTS_URL =
  'https://raw.githubusercontent.com/stephenmk/yomitan-jlpt-vocab/f92f43449d8ecb5692065f7e9c407b243ca939b1/original_data';
const WORD_COUNTS_URL =
  'https://raw.githubusercontent.com/naist-nlp/tubelex/2a0fc6eaf19498f70f78f9e721858cb31cfb5b80/frequencies';
const KANJI_LEVELS_URL =
  'https://raw.githubusercontent.com/Bluskyo/JLPT_Vocabulary/6c94c2c2835133e8d005202dee8e075470bea73c/data/kanji/results';

const LIST_HASHES = {
  'n5.csv': 'c370961f92087e15d059548e1b3d01bab714306c739b3f3caa0adfa921d679ed',
  'n4.csv': 'a14dcc7fdc02259b22331a486c6ff66df74c16472c8aeb5a0ebe7e5fa8ee8eb4',
  'n3.csv': 'bd4d68c59cfee861351e1bdf9d99818e434392201eabbed4d3657225fe53a3ac',
  'n2.csv': '42a4413326e857d701dc9659b2711637ab612304a339fe0d09f4f0f042d3a214',
  'n1.csv': '7a58f0584e9ec2b0299ccb9b109f3bd03e08b90d129a714307c0a1cb72f07b32',
};

/** @type {SourceFile[]} */
export const SOURCES = [
  {
    name: JMDICT_FILE,
    url: `https://www.edrdg.org/pub/Nihongo/${JMDICT_FILE}`,
    atLeast: { bytes: 8_000_000, entries: 200_000 },
  },
  ...Object.entries(LIST_HASHES).map(([name, sha256]) => ({
    name,
    url: `${LISTS_URL}/${name}`,
    sha256,
  })),
  {
    name: WORD_COUNTS_FILE,
    url: `${WORD_COUNTS_URL}/${WORD_COUNTS_FILE}`,
    sha256: '28b0742a16b9d8f429201afb55fbd47e7505ab35f168355093937ea3a65e4889',
  },
  {
    name: KANJIDIC_FILE,
    url: `https://www.edrdg.org/kanjidic/${KANJIDIC_FILE}`,
    atLeast: { bytes: 1_000_000, entries: 13_000 },
  },
  {
    name: KANJIVG_FILE,
    url: `https://github.com/KanjiVG/kanjivg/releases/download/r20250816/${KANJIVG_FILE}`,
    sha256: 'c26fb4168a3e9b6fa08269263203342903f7300562626d8a9b43ec657743fa54',
  },
  {
    name: KANJI_LEVELS_FILE,
    url: `${KANJI_LEVELS_URL}/${KANJI_LEVELS_FILE}`,
    sha256: '1f2b7b2f40813772833da44ad52e60cce32ac893806e9c05a57417f54087a63a',
  },
  {
    name: OPEN_JTALK_FILE,
    url: `https://downloads.sourceforge.net/open-jtalk/${OPEN_JTALK_FILE}`,
    sha256: 'e6d18c65e37d52b653d97fce49b2280bded4c4b496070e17479cfeda1a9c6f81',
  },
];
