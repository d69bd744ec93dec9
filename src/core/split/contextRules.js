/**
 * @typedef {object} ContextRule
 * @property {RegExp} word Matches the word's kanji, which `reading` reads.
 * @property {RegExp} [before] What the sentence must hold before the word.
 * @property {RegExp} [after]
 * @property {string | null} reading Null where only the meaning could decide.
 */

/** Not at the end of a compound. */
const STANDING_ALONE = /(^|[^\p{Script=Han}\p{Script=Katakana}ー])$/u;
const A_PARTICLE = /^[ぁ-ゖ、。]/;

/**
 * Everyday words with several readings, all of them in JMdict, among which frequency chooses
 * badly. The first rule that fits applies.
 * @type {ContextRule[]}
 */
const RULES = [
  { word: /^何$/, after: /^[のでてだなと]/, reading: 'なん' },
  { word: /^何$/, after: /^[をがもに]/, reading: 'なに' },
  { word: /^君$/, before: /(^|[ぁ-ゖ、。「])$/, reading: 'きみ' },
  { word: /^何時(?=$|ごろ|頃)/, after: /^(?![もか]|でも|の間|までも|から)/, reading: 'なんじ' },
  { word: /^日$/, before: /[ぁ-ゖ]$/, reading: 'ひ' },
  { word: /^分$/, before: /[ぁ-ゖ日人年月回]$/, reading: 'ぶん' },
  { word: /^日本$/, reading: 'にほん' },
  { word: /^日本人$/, reading: 'にほんじん' },
  { word: /^今$/, before: STANDING_ALONE, after: /^(?![学年世大国シ])/, reading: 'いま' },
  { word: /^家$/, before: /毎[日晩朝]$/, reading: 'いえ' },
  { word: /^奴$/, reading: 'やつ' },
  { word: /^大勢$/, reading: 'おおぜい' },
  { word: /^身体$/, after: A_PARTICLE, reading: 'からだ' },
  { word: /^十分$/, before: /時$/, reading: 'じゅっぷん' },
  { word: /^十分$/, after: /^([間後前遅以]|ほど|[くぐ]らい|かか|おき)/, reading: 'じゅっぷん' },
  { word: /^十分$/, reading: 'じゅうぶん' },
  { word: /^方$/, before: /(あなた|先生)$/, reading: 'がた' },
  { word: /^方$/, after: /^が/, before: /[たるいなの]$/, reading: 'ほう' },
  { word: /^方$/, before: /[たるな]$/, reading: 'かた' },
  { word: /^方$/, before: /の$/, reading: null },
  { word: /^間$/, before: /(いつの|[あア]っという|[束茶床]の|つかの|瞬く|ぬ)$/, reading: 'ま' },
  { word: /^間$/, before: /[のるい]$/, after: /^(?!もな|に合)/, reading: 'あいだ' },
  { word: /^他$/, before: /(?<!その)$/, after: /^[のにはも]/, reading: 'ほか' },
  { word: /^後(?=に?$)/, before: /[秒分間日週月年]$/, reading: 'ご' },
  { word: /^後$/, before: /その$/, reading: null },
  { word: /^後$/, before: /[のただ]$/, reading: 'あと' },
  { word: /^後$/, before: STANDING_ALONE, after: /^([でを]|から)/, reading: 'あと' },
  { word: /^後$/, before: STANDING_ALONE, reading: null },
  { word: /^風$/, before: /(いう|んな)$/, after: /^[にな]/, reading: 'ふう' },
  { word: /^角$/, after: /^を.*曲が/, reading: 'かど' },
  { word: /^金$/, before: /お$/, reading: 'かね' },
  {
    word: /^金$/,
    before: STANDING_ALONE,
    after: /^を([貸借払使稼貯儲返]|ため|もうけ)/,
    reading: 'かね',
  },
  { word: /^[金角種縁額訳的実表印]$/, before: STANDING_ALONE, after: A_PARTICLE, reading: null },
  { word: /^行(?=っ)/, before: /を$/, reading: 'おこな' },
  { word: /^行(?=っ)/, before: /[にへてと]$/, reading: 'い' },
  { word: /^通(?=っ)/, before: /(学校|大学|高校|教会|病院|塾)[にへ]$/, reading: 'かよ' },
  { word: /^通(?=っ)/, before: /を$/, reading: 'とお' },
  { word: /^降(?=り)/, before: /[雨雪][がはも]?$/, reading: 'ふ' },
  { word: /^弾(?=[か-こい])/, before: /(ピアノ|ギター|オリン|曲)[をがは]/, reading: 'ひ' },
  { word: /^空(?=[か-こい])/, before: /(腹|なか)[がは]?$/, reading: 'す' },
  { word: /^来る$/, after: /^べき/, reading: null },
  { word: /^入(?=れ)/, before: /を/, reading: 'い' },
  { word: /^入(?=れ)/, reading: null },
  { word: /^開(?=[いきく])/, before: /を$/, reading: 'ひら' },
  {
    word: /^(辛[いくかけさ]|通っ|開[いきく]|抱[いか-こ]|弾[いか-こ]|止め|居る|被[っるり]|捻[っるり]|埋もれ|留ま|汚[さしすれ])/,
    reading: null,
  },
];

/** Spares most words the walk through the rules. */
const ANY_RULE = new RegExp(RULES.map(({ word }) => word.source).join('|'));

/** No rule looks further than this. */
const CONTEXT = 12;

/**
 * How the surrounding text says that a word is read.
 * @param {string} text @param {number} start @param {number} end
 * @returns {string | null | undefined} Null if it is in doubt, and undefined if no rule speaks of it.
 */
export function readByContext(text, start, end) {
  const word = text.slice(start, end);
  if (!ANY_RULE.test(word)) return undefined;
  const rule = RULES.find(
    (rule) =>
      rule.word.test(word) &&
      (rule.before?.test(text.slice(Math.max(0, start - CONTEXT), start)) ?? true) &&
      (rule.after?.test(text.slice(end, end + CONTEXT)) ?? true),
  );
  return rule && rule.reading && word.replace(rule.word, rule.reading);
}
