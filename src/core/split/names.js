// JMdict has few names of people, so they are told by their kanji. The lists are model-written.

/** 山田 is far more often a person than a rice field in the hills. */
const LIKE_A_SURNAME =
  /^[山川田中大小高上下松竹木石森西北原内井村青前][田川村山本木井野原島崎橋沢中下口]$/;

/** @param {string} text */
export const isLikeSurname = (text) => LIKE_A_SURNAME.test(text);

const TITLE = 'さん|さま|様|氏|くん|君|ちゃん|先生|選手|容疑者|被告|監督|首相|大臣|知事|社長|教授';
const STARTS_WITH_TITLE = new RegExp(`^(?:${TITLE})`);

/** Whether what follows shows that the kanji before it are a name. @param {string} text @param {number} at */
export const isTitleAt = (text, at) => STARTS_WITH_TITLE.test(text.slice(at, at + 3));

/** Wider than `LIKE_A_SURNAME`, since a given name has to bear it out. */
const SURNAME = [
  '[山川田中大小高上下松竹木石森西北原内井村青前宮岡坂池吉藤福清長浜杉野菊岩黒本岸安久平新今横金三千古秋菅柴柳桜荒星増丸河武和片]' +
    '[田川村山本木井野原島崎橋沢澤中下口谷岡藤上林内浦尾池瀬宮松倉塚永西]',
  '[佐伊加斎斉後近遠工]藤|鈴木|渡[辺部邊]|清水|[阿服岡]部|安倍|佐々木|長谷川|五十嵐|久保|夏目|羽生|小泉|手塚|芥川|太宰',
].join('|');

/** The kanji that given names end in. */
const GIVEN_ENDING =
  '[郎朗平太子美樹雄夫男彦介助輔也哉司斗翔輝紀希香奈菜恵江代里衣花佳乃之志史治二三一吾弘宏博浩明昭健剛誠隆茂淳駿聡潤結愛優弦馬]';

/** It ends with its run of kanji, or at a title. */
const FULL_NAME = new RegExp(
  `^(?:${SURNAME})[一-鿿]{0,2}?${GIVEN_ENDING}(?=${TITLE}|[^一-鿿々]|$)`,
);

/** Enough for the longest name and its title. */
const READ_AHEAD = 9;

/** The surname and given name that start here: 大谷翔平. @param {string} text @param {number} at */
export const fullNameAt = (text, at) => FULL_NAME.exec(text.slice(at, at + READ_AHEAD))?.[0];
