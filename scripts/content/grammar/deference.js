// Words that defer to the listener have no plain style: nobody says 田中と申す or お待ちだ.
/** @import { Styles } from './lastWord.js' */

/** The stems of the verbs and phrases that are only ever said politely. */
const COURTEOUS_STEMS =
  '[てでが][はも]?お(?=[るらっろ]) いた(?=[すさしそ]) もう(?=[すさし]) まい(?=[るらっろ]) もうしあげ ぞんじ ねがえ? おねがい(?:し|でき)? うかが いかが よろし もうしわけ';
const PLAIN_ENDING = '[うすいだ]|す?る|[っし]?た|[さらわ]?な(?:い|かった)|[おそろよ]う|かった';
const COURTEOUS = new RegExp(`(?:${COURTEOUS_STEMS.replaceAll(' ', '|')})(?:${PLAIN_ENDING})$`);
/** These may be plain when they tell of a third person, but a question is put to the listener. */
const RESPECTFUL =
  /いらっしゃ|おっしゃ|めしあが|なさ[るらっ]|くださ|いただ|ごらん|ごぞんじ|おいで|ちょうだい/;
const FAVOUR = /(?:くれ|くださ|もらえ|いただけ|ねが).{1,4}$/;

/** お or ご, and a word that is made humble or respectful by what follows. */
const PREFIXED =
  /(?:^|[^ぁ-ん]|[はがをにでもと])[おご]\p{Script=Han}+[ぁ-ん]{0,2}?(?:です|でした|しま|できま)/u;
/** The same in an answer that is listed in kana. */
const HUMBLE_KANA = /^[おご].{2,6}しま[すしせ]/;
/** In kana, 同じです looks the same, so this counts only where respect is likely. */
const PREFIXED_KANA = /^を?[おご].{2,6}(?:して|でき|にな|(?<!しい|ない)です)/;

/**
 * Whether a polite clause is rude or archaic in the plain style.
 * @param {Styles} styles
 * @param {{ clause: string, kana: string, isQuestion: boolean, isHumble: boolean }} answer Its `clause` has kanji.
 */
export function defers({ spellings: [plain] }, { clause, kana, isQuestion, isHumble }) {
  const end = clause.split(/[、。]/).at(-1) ?? '';
  if (COURTEOUS.test(plain) || PREFIXED.test(end)) return true;
  if (HUMBLE_KANA.test(kana) && clause.endsWith(kana)) return true;
  if ((isQuestion || isHumble) && PREFIXED_KANA.test(kana)) return true;
  return isQuestion && (isHumble || RESPECTFUL.test(plain));
}

/** Whether a question asks a favour or invites, and so wants no explanation. @param {Styles} styles */
export const isRequest = ({ row, spellings: [plain] }) => row === 'Negative' || FAVOUR.test(plain);
