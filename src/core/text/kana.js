const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** ァ to ヶ, ヽ and ヾ. @param {number} code */
const isKatakanaCode = (code) =>
  (code >= 0x30a1 && code <= 0x30f6) || code === 0x30fd || code === 0x30fe;

/** @param {string} text */
export function toHiragana(text) {
  // A loop, as below. Most texts have no katakana, and come back as they are.
  let hiragana = '';
  let copied = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (!isKatakanaCode(code)) continue;
    hiragana += text.slice(copied, at) + String.fromCharCode(code - KATAKANA_OFFSET);
    copied = at + 1;
  }
  return hiragana + text.slice(copied);
}

/** @param {string} text */
export function toKatakana(text) {
  // A loop, since a search does this for every row, and `replace` with a function is slow.
  let katakana = '';
  for (let at = 0; at < text.length; at++) {
    const kana = text[at];
    katakana +=
      kana >= 'ぁ' && kana <= 'ゖ'
        ? String.fromCharCode(text.charCodeAt(at) + KATAKANA_OFFSET)
        : kana;
  }
  return katakana;
}

/** @param {string} text */
export const isHiragana = (text) => /^[ぁ-ゖー]+$/.test(text);

/**
 * Reads a table written as "あ a, い i".
 * @param {string} table
 */
export const readPairs = (table) =>
  table.split(',').map((pair) => /** @type {[string, string]} */ (pair.trim().split(' ')));

/** Every syllable, in hiragana, with its Hepburn spelling. */
export const HEPBURN = new Map(
  readPairs(`
    あ a, い i, う u, え e, お o, か ka, き ki, く ku, け ke, こ ko, が ga, ぎ gi, ぐ gu, げ ge, ご go,
    さ sa, し shi, す su, せ se, そ so, ざ za, じ ji, ず zu, ぜ ze, ぞ zo,
    た ta, ち chi, つ tsu, て te, と to, だ da, ぢ ji, づ zu, で de, ど do,
    な na, に ni, ぬ nu, ね ne, の no, は ha, ひ hi, ふ fu, へ he, ほ ho,
    ば ba, び bi, ぶ bu, べ be, ぼ bo, ぱ pa, ぴ pi, ぷ pu, ぺ pe, ぽ po,
    ま ma, み mi, む mu, め me, も mo, や ya, ゆ yu, よ yo, ら ra, り ri, る ru, れ re, ろ ro, わ wa,
    きゃ kya, きゅ kyu, きょ kyo, ぎゃ gya, ぎゅ gyu, ぎょ gyo, しゃ sha, しゅ shu, しょ sho,
    じゃ ja, じゅ ju, じょ jo, ちゃ cha, ちゅ chu, ちょ cho, ぢゃ ja, ぢゅ ju, ぢょ jo,
    にゃ nya, にゅ nyu, にょ nyo, ひゃ hya, ひゅ hyu, ひょ hyo, びゃ bya, びゅ byu, びょ byo,
    ぴゃ pya, ぴゅ pyu, ぴょ pyo, みゃ mya, みゅ myu, みょ myo, りゃ rya, りゅ ryu, りょ ryo,
    しぇ she, じぇ je, ちぇ che, いぇ ye, うぃ wi, うぇ we, うぉ wo,
    てぃ ti, とぅ tu, てゅ tyu, でぃ di, どぅ du, でゅ dyu, すぃ si, ずぃ zi,
    つぁ tsa, つぃ tsi, つぇ tse, つぉ tso, ふぁ fa, ふぃ fi, ふぇ fe, ふぉ fo, ふゅ fyu, ふょ fyo,
    ゔぁ va, ゔぃ vi, ゔ vu, ゔぇ ve, ゔぉ vo, ゔゅ vyu,
    くぁ kwa, くぃ kwi, くぇ kwe, くぉ kwo, ぐぁ gwa`),
);

/** Kana that sound like another one, which is what their romaji stands for: を is "o", as お is. */
const SOUNDS_LIKE = new Map(
  readPairs(`
    を お, ゐ い, ゑ え, ぁ あ, ぃ い, ぅ う, ぇ え, ぉ お, ゃ や, ゅ ゆ, ょ よ, ゎ わ, ゕ か, ゖ け`),
);

/** @param {string} syllable In hiragana. */
export const hepburnOf = (syllable) => HEPBURN.get(SOUNDS_LIKE.get(syllable) ?? syllable);
