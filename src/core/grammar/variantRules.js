// The ways in which any answer may be said differently, whatever its point. Each pattern is matched
// in the whole sentence, in hiragana, and counts only where all of the match is in the gap.

/**
 * What is matched may be any of `others`. A `near` one is good Japanese that another point teaches.
 * @typedef {{ pattern: RegExp, others: string[], isNear: boolean }} VariantRule
 */

/** How a plain verb or adjective ends, and how any sentence does. */
const PLAIN = '[うくぐつぬぶむるたい]';
/** No noun ends so, which leaves から only one meaning. */
const SURELY_PLAIN = '(?:ない|[ていすあ]る|[っし]た)';
const POLITE = '(?:[でま]す|ません|[でま]した)';
const PREDICATE = `(?:[うくぐすつぬぶむるたいだ]|ません)`;
const STOP = '[。！？」]';
const END = `(?:よね|[よね])?${STOP}`;
const OR_JOINT = `(?:${END}|(?:から|が|けど|けれど|けれども|し)[、。])`;
const TE = '(?:(?<!なん|さ)て|んで)';
const MUST = 'なければ なくては ないと なきゃ なくちゃ';
const ASKING = 'くださいませんか くださいますか くれませんか くれますか';
const RECEIVING = 'もらえませんか もらえますか いただけませんか いただけますか';

/** @param {string} words */
const anyOf = (words) => `(?:${words.replaceAll(' ', '|')})`;

/**
 * @param {boolean} isNear
 * @returns {(before: string, words: string, after: string, others?: string) => VariantRule}
 *   With no `others`, the words stand for each other. The longer of two alike must come first.
 */
const rule =
  (isNear) =>
  (before, words, after, others = words) => ({
    pattern: new RegExp(`(?<=${before})${anyOf(words)}(?=${after})`, 'g'),
    others: others.split(' '),
    isNear,
  });
const same = rule(false);
const near = rule(true);

/** In the order in which they are tried, each on what the earlier ones made. */
export const variantRules = () => [
  // Other patterns of one family.
  near('', MUST, 'なら[なぬ]|なりま|いけ[なま]|だめ'),
  near(anyOf(MUST), 'ならな いけな', 'い|かっ'),
  near(anyOf(MUST), 'なりませ いけませ', 'ん'),
  near('(?:て|ないで|んで)', `${ASKING} ${RECEIVING} ください`, '。', `${ASKING} ${RECEIVING}`),
  near(`(?:${SURELY_PLAIN}|${POLITE})(?<![のん]です)`, 'から ので', '、'),
  near('[るたい]', 'ので', '、', 'から'),
  near(SURELY_PLAIN, 'から ので', '、', 'んで ため ために'),
  near('(?<![のんいた])', 'だから なので ですから ですので', '、'),
  near(`(?:[るただ]|ない|${POLITE})`, 'けれども けれど けども けど が', '、'),
  near('(?<![こっ]|なん)', 'と', 'いう|いいま|いって|いえば|おも[うい](?!きや)|おもっ', 'って'),
  near('(?<!とか)', 'っていう', '', 'という'),

  // More formal, and less.
  near('', 'あり', 'ま(?:す|せん|した)', 'ござい'),
  near('', 'ござい', 'ま(?:す|せん|した)', 'あり'),
  near('(?<![いたんのう])', 'です', `か?${END}`, 'でございます'),
  near(TE, 'い', 'ま(?:す|せん|した)', 'おり'),
  near('(?:[にをと]|おねがい)', 'し', 'ま(?:す|せん|した|しょう)', 'いたし'),
  near('(?<![ま])', 'です', `か${STOP}`, 'でしょう'),
  same('(?:こと)', 'に', 'な(?:る|り[ま]|っ[たて])', 'と'),
  same('(?<!ます|ません|です)', 'でしょう だろう', `[かね]?${STOP}`, 'でしょう だろう であろう'),
  same('(?<![んい])', 'だ', '。', 'である'),
  same('(?<![んい])', 'だった', '。', 'であった'),
  same('', 'である', '。', 'だ です'),
  same('', 'する', 'べ[きしく]', 'す'),
  same('(?:[もばら]|[てで]|ほうが)', 'いい よい', `です|でしょう|だろう|[のん][だでに]|な?${END}`),
  same(TE, 'い', 'く|きま', 'ゆ'),

  // The explaining の, which the build gives as のです.
  same(`(?:${PLAIN}|[すな]|んだ)`, 'のです', OR_JOINT, 'のだ'),
  same(`(?:${PLAIN}|[すな]|んだ)`, 'のです', `か?${END}`, 'の'),
  same(`(?:${PLAIN}|[すな]|んだ)`, 'のです', '。', 'のである'),
  same(
    `(?:[るたいなうく]|も)`,
    'ん',
    `だ${OR_JOINT}|だろう|だったら|です|でしょう|じゃな|なら[、ば]`,
    'の',
  ),
  same(
    `(?:${PLAIN}|[すなも]|んだ)`,
    'の',
    'だ(?![いめ])|です(?!ら)|でしょう|ではな|ではあり|じゃ|なら[、ば]',
    'ん',
  ),

  // Contractions, and particles that speech leaves out.
  same('', 'ではなくて ではなく でなくて でなく じゃなくて じゃなく', '、'),
  same('', 'では じゃ', 'な(?:い|かっ|く|ければ|きゃ|ら|り)|ありま|ございま|いけ|だめ|いられ|すま'),
  same('(?<![ま。]|^)', 'では', '、', 'じゃ'),
  same('(?<!なん)', 'ては', 'なら|なり|いけ|だめ|いられ', 'ちゃ'),
  same('', 'ちゃ', 'なら|なり|いけ|だめ|いられ', 'ては'),
  same('', 'てしま', 'う|っ[たて]|いま|おう', 'ちゃ'),
  same('(?:ん|い)', 'でしま', 'う|っ[たて]|いま|おう', 'じゃ'),
  same('(?<!さ)', 'てお', 'く|き[まな]|い[たて]|けば|こう', 'と'),
  same(TE, 'い', 'る|た(?![いしだ])|ま(?:す|せん|した)|な(?:い|かっ)|て', ''),
  same('(?:こと|わけ|はず|ひつよう)', 'が は', 'ない|なかっ|あ[るり]|ござい|でき', ''),
  same('', 'しかたが しかた しょうが しようが', 'ない|なかっ|ありま|ございま'),
  same('(?<!い)', 'くらい ぐらい', ''),
  same('', 'ばかり', '', 'ばっかり'),
  same('わか', 'ら', 'な(?:い|かっ|く|けれ|きゃ)', 'ん'),
  same('[てで]い?る', 'うちに', '、', 'うち'),
  same('(?<!もと|に|か)', 'より', '、', 'よりも よりは'),
  same('', 'ところ', 'です|だ(?![っ])|でした|だった', 'とこ'),
  same('', 'かもしれない かもしれません', END, 'かも'),
  same('(?:でしょ|だろ)', 'う', END, ''),
  same(`(?:${PLAIN}|の)`, 'かなあ かな かしら', STOP),

  // The particles that end a sentence. After a verb, な would forbid.
  same(`(?:${POLITE}|だ)`, 'よね よ ね', STOP, ''),
  same(`${PREDICATE}(?<!である|であった|[ろょ]う|[すん]よう)`, '', '[。！」]', 'よ ね よね'),
  same('(?:でしょう|ろう|ましょう)', '', '[。！」]', 'ね'),
  same('ましょう', '', '[。！」]', 'よ'),
  same('(?:です|ます)ね', 'え', STOP, 'ー'),
  same(`(?:${PLAIN}|だ)(?<!である|であった|[おこごそとぼょろよ]う|さい)`, '', '[。！」]', 'わ ぞ'),
  same('(?:[だた]|[なたしい]い)(?<!であった)', '', '[。！」]', 'な なあ'),
  same(`(?:${PLAIN}|[でま]す|ません|の)`, '', '？', 'か'),
];
