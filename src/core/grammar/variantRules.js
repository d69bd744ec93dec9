// The ways in which any answer may be said differently, whatever its point. Each pattern is matched
// in the whole sentence, in hiragana, and counts only where all of the match is in the gap.
/** @import { Register } from './register.js' */

/**
 * What is matched may be any of `others`. A `near` one is good Japanese that another point teaches.
 * One with `registers` holds only in such sentences.
 * @typedef {{ pattern: RegExp, others: string[], isNear: boolean, registers?: Register[] }} VariantRule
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
const VOLITIONAL = '(?<!だ|ます)[おこごそとのぼもろよ]う';
/** The stem before ない, but for する's, which ず changes. */
const NAI_STEM = '[かがさたばまらわえけべめれみ]';
/** な and ん are one word, 何, where a phrase begins. */
const NA = '(?<!^|[はがをにもてでら、。「])な';
/** A respectful verb does not go with くれる, もらう or a bare ね. */
const ASKED = `(?:${TE}|いで)(?<!しゃって|なさって|めしあがって)`;
/** What is said with deference takes no plain ending and no chatty particle. */
const DEFERENTIAL =
  '(?:よろしい|いかが|(?:いただけ|ねがえ|くださら)ない|(?:もうし|いたし|ぞんじ|まいり|ねがい|ねがいし|もうしあげ)ま(?:す|した))';
/** These have hardened into postpositions, as in を問わず, and keep their ず. */
const ZU = `(?<!かかわら|とわ|よら|かぎら|とどまら|なら|(?:にも|をも?)(?:まけ|おそれ|かまわ))(?<=${NAI_STEM})`;
/** ないと goes with いけない, but not with ならない. */
const UNLESS = 'なければ なくては なきゃ なくちゃ';
const MUST = `${UNLESS} ないと`;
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

/** @param {Register[]} registers @returns {(...rules: VariantRule[]) => VariantRule[]} */
const onlyIn =
  (...registers) =>
  (...rules) =>
    rules.map((one) => ({ ...one, registers }));
const inSpeech = onlyIn('polite', 'casual');
const inPoliteSpeech = onlyIn('humble', 'polite');
const inPlainStyle = onlyIn('casual', 'written');
const unlessHumble = onlyIn('polite', 'casual', 'written');

/** In the order in which they are tried, each on what the earlier ones made. */
export const variantRules = () => [
  // Other patterns of one family.
  near('', MUST, 'ならな|なりま|いけ[なま]|だめ', UNLESS),
  near(anyOf(UNLESS), 'ならな いけな', 'い|かっ'),
  near(anyOf(UNLESS), 'なりませ いけませ', 'ん'),
  near('', UNLESS, 'いけ[なま]|だめ', 'ないと'),
  near(ASKED, `${ASKING} ${RECEIVING} ください`, '。', `${ASKING} ${RECEIVING}`),
  near(`(?:${SURELY_PLAIN}|${POLITE})(?<![のん]です)`, 'から ので', '、'),
  near('[るたい]', 'ので', '、', 'から'),
  near(`${SURELY_PLAIN}(?<![でま]した|ゃった)`, 'から ので', '、', 'ため ために'),
  ...inSpeech(near(`${SURELY_PLAIN}(?<!である)`, 'から ので', '、', 'んで')),
  near('(?<![のんいた])', 'だから なので ですから ですので', '、', 'だから なので'),
  ...inPoliteSpeech(near('(?<![のんいた])', 'だから なので', '、', 'ですから ですので')),
  near(`(?:[るただ]|ない|${POLITE})`, 'けれども けれど けども けど が', '、'),
  ...inSpeech(
    near(
      '(?<![こっ]|なん|もの|はず)',
      'と',
      'いう(?!.*であ[るり])|いいま|いって|いえば|おも[うい](?!きや)|おもっ',
      'って',
    ),
  ),
  near('(?<!とか)', 'っていう', '', 'という'),
  ...inSpeech(
    near(ASKED, 'ください', '。', 'ね よ'),
    near('(?<!ように?)おねがい', 'します', '。', ''),
  ),
  near('(?:[っしいきみべね]た|[んい]だ)り', '', 'し[たてまな]|する', 'とか'),
  near(`${VOLITIONAL}と`, 'おもいます おもっています', ''),
  near(`${VOLITIONAL}と`, 'おもう おもっている', ''),
  near('ほうが', 'いい', 'です|でしょう', 'よろしい'),
  near(ZU, 'ずに', '(?![はもお]|い[らる])', 'ないで'),
  near(
    NAI_STEM,
    'ないで',
    `(?![はもすしおねよ]|い[らるまたてい]|く[だれ]|ほし|だい|${STOP})`,
    'ずに',
  ),

  // More formal, and less.
  near('', 'ござい', 'ま(?:す|せん|した)', 'あり'),
  ...onlyIn('humble')(near('(?<![いたんのう])', 'です', `か?${END}`, 'でございます')),
  ...inPoliteSpeech(
    near('', 'あり', 'ま(?:す|せん|した)', 'ござい'),
    near(TE, 'い', 'ま(?:す|せん|した)(?!か[。？])', 'おり'),
    near('(?:に|おねがい)', 'し', 'ま(?:す|した|しょう)(?!か[。？])', 'いたし'),
  ),
  same('(?:こと)', 'に', 'な(?:る(?!と|なんて)|りま|った(?!ら)|って)', 'と'),
  same('', 'だろう', `[かね]?${STOP}`, 'でしょう'),
  ...unlessHumble(same(`(?<!${POLITE}|${DEFERENTIAL})`, 'でしょう', `ね?${STOP}`, 'だろう')),
  ...inPlainStyle(same(`(?<!${POLITE}|${DEFERENTIAL})`, 'でしょう', `か${STOP}`, 'だろう')),
  // An invitation, as in 行かないですか, does not turn into a guess.
  near(
    '(?<!ま|も[のん]|(?<!くれ|もらえ|いただけ|くださら|じゃ|では)ない)',
    'です',
    `か${STOP}`,
    'でしょう',
  ),
  ...onlyIn('written')(
    same('(?<!ん)', 'だろう', 'か?。', 'であろう'),
    same('(?<![んい]|そう)', 'だ', '。', 'である'),
    same('(?<![んい])', 'だった', '。', 'であった'),
    same(`(?:${PLAIN}|[すな]|んだ)`, 'のです', '。', 'のである'),
  ),
  same('を[^、]{2,7}(?<!こと)[にと]', 'して', '、', 'し'),
  same('[にと]', 'なって', '、', 'なり'),
  same(NAI_STEM, 'ずに', '、', 'ず'),
  same('', 'で', 'ないことには', 'では'),
  same('', 'である', '。', 'だ です'),
  same('', 'する', 'べ[きしく]', 'す'),
  same('(?:[もばら]|[てで]|ほうが)', 'いい よい', `です|でしょう|だろう|[のん][だでに]|な?${END}`),
  same(TE, 'い', 'く(?!ら)|きま', 'ゆ'),
  same('わけに[はも]?', 'い', 'かな|きま', 'ゆ'),

  // The explaining の, which the build gives as のです.
  same(`(?:${PLAIN}|[すな]|んだ)`, 'のです', OR_JOINT, 'のだ'),
  same(`(?:${PLAIN}|[すな]|んだ)`, 'のです', `か?${END}`, 'の'),
  same(
    `(?:[るたいうくも]|${NA})`,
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
  same(
    '(?<!ない)',
    'では じゃ',
    'な(?:い|かっ|く|ければ|きゃ|ら|り)|ありま|ございま|いけ|だめ|いられ|すま',
  ),
  same('(?<![ま。]|^)', 'では', '、', 'じゃ'),
  same('(?<!なん)', 'ては', 'なら|なり|いけ|だめ|いられ', 'ちゃ'),
  same('', 'ちゃ', 'なら|なり|いけ|だめ|いられ', 'ては'),
  ...inSpeech(
    same('', 'てしま', 'う|っ[たて]|いま|おう', 'ちゃ'),
    same('(?:ん|い)', 'でしま', 'う|っ[たて]|いま|おう', 'じゃ'),
    same('(?<!さ)', 'てお', 'く|き[まな]|い[たて]|けば|こう', 'と'),
  ),
  same(TE, 'い', 'る|た(?![いしだ])|ま(?:す|せん|した)|な(?:い|かっ|ければ)|て', ''),
  same('(?:こと|わけ|はず|ひつよう)', 'が は', 'ない|なかっ|ある|ありま', ''),
  same(
    '(?:[てでもはらばと、]|より|ほか|^)',
    'しかたが しかた しょうが しようが',
    'ない|なかっ|ありま|ございま',
  ),
  same('(?<!い)', 'くらい ぐらい', ''),
  same(
    `(?<!${NAI_STEM}ん|せん|(?<![こひ])と)`,
    'ばかり',
    '(?!か(?!ら)|(?:では?|じゃ)なく|とな|であ|ま[すせし]|もし)',
    'ばっかり',
  ),
  same('わか', 'ら', 'な(?:い|かっ|く|けれ|きゃ)', 'ん'),
  same('(?:[てで]い?る|ない)', 'うちに', '、', 'うち'),
  same('(?<!もと|[にかた])', 'より', '、', 'よりも よりは'),
  same('ように', 'と', '、|い[わういっの]|たの|つた|おも|ねが', 'って'),
  ...inSpeech(
    same('', 'ところ', 'です|だ(?![っ])|でした|だった', 'とこ'),
    same('', 'かもしれない かもしれません', END, 'かも'),
    same(`(?<!こと|${DEFERENTIAL})(?:でしょ|だろ)`, 'う', STOP, ''),
  ),
  same(`(?:${PLAIN}|の)`, 'かなあ かな かしら', STOP),

  // The particles that end a sentence. After a verb, な would forbid.
  same(`(?:${POLITE}|だ)`, 'よね よ ね', STOP, ''),
  same(
    `${PREDICATE}(?<!である|であった|${VOLITIONAL}|[ょろよ]う|さい|${DEFERENTIAL})`,
    '',
    '[。！」]',
    'よ ね よね',
  ),
  same(`(?:ましょう|だろう|さい|${VOLITIONAL})(?<!であろう)`, '', '[。！」]', 'よ ね'),
  same(POLITE, '', `ね${STOP}`, 'よ'),
  same('でしょう', '', '[。！」]', 'ね'),
  same('かも', '', '[。！」]', 'ね よ な'),
  same('っけ', '', STOP, 'ね か な'),
  ...onlyIn('casual')(
    same('(?:[だた]|[なたしい]い)(?<!であった|[でま]した)', '', '[。！」]', 'な'),
  ),
  same(`(?:${PLAIN}|[でま]す|ません|の)(?<![のん][だか]い)`, '', '？', 'か'),

  // Any of them may be drawn out.
  same('(?:[かもけだたいよ])', 'なあ な', STOP, 'なあ なぁ なー な'),
  same(`(?:${PREDICATE}|[かもけ])`, 'ねえ ね', STOP, 'ねえ ねぇ ねー ね'),
  same(PREDICATE, 'よ', STOP, 'よー よぉ'),
];
