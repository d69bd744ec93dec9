/** @param {string} list Regular expressions, separated by white space. */
const anyOf = (list) => list.trim().split(/\s+/).join('|');

// A word too many only moves a sentence further down a word's page, so both lists err
// on the strict side.
const HARSH_ENGLISH = new RegExp(
  `\\b(${anyOf(`
    sex\\w* \\w+sexual\\w* porn\\w* erotic\\w* lust\\w* lewd obscen\\w+ nude\\w* nudity naked topless
    rap(e|es|ed|ing|ists?) molest\\w* grop(e|ed|er|ers|ing) pervert\\w* perv incest\\w* p(a?e)dophil\\w+
    prostitut\\w+ whor(e|es|ing) slut\\w* hookers? brothels? harem seduc\\w+ adultery virgin(s|ity)?
    orgasm\\w* masturbat\\w+ ejaculat\\w+ erections? intercourse condoms? horny fetish\\w* aroused
    penis\\w* vagina\\w* genital\\w* testicles? semen sperm anus anal pubic nipples? breasts boobs?
    tits? dick cock pussy panties bra bras blowjob (make|makes|making|made)\\slove
    (sleep|sleeps|sleeping|slept)\\swith
    \\w*fuck\\w* \\w*shit\\w* bitch\\w* bastards? ass asses asshole\\w* arse cunt piss\\w* retard\\w* nigg\\w+ fag\\w*
    kill\\w* murder\\w* homicid\\w+ suicid\\w+ slaughter\\w* massacre\\w* genocide assassin\\w* slay\\w* slain
    stab(s|bed|bing)? strangl\\w+ tortur\\w+ behead\\w* decapitat\\w+ mutilat\\w+ dismember\\w* lynch\\w*
    corpses? dead\\sbod(y|ies) to\\sdeath shot\\s(him|her|me|them|himself|herself|dead|in|at|through)
    (was|were|been|got|be)\\s(shot|hanged|executed) shoot\\s(you|him|her|me|them) hang(ed)?\\s\\w+self
    guns? gun(man|men|point|shots?) pistols? rifles? revolvers? bullets?(?!\\strain) bomb(s|ed|ing|ings|er|ers)? terroris\\w+
    kidnap\\w* hostages? assault\\w* abus(e|ed|es|ing) slap(s|ped|ping)?
    blood(shed|bath|stain\\w*) (in|with|of|my|his|her)\\sblood(?!\\s(pressure|type)) (shot|shooting)\\s(an?|down)
    (beat|beats|beaten|beating)\\s(\\w+\\s)?up punch(ed|ing) heroin cocaine overdose\\w* on\\sdrugs
  `)})\\b`,
  'i',
);

const HARSH_JAPANESE = new RegExp(
  anyOf(`
    セックス エッチ エロ ポルノ レイプ ヌード オナニー おっぱい ちんちん ちんこ まんこ ペニス 巨乳 貧乳 乳首 全裸
    性交 性欲 性器 性行為 強姦 痴漢 売春 買春 娼婦 処女(?![作航]) 童貞 勃起 射精 愛撫 淫 猥 姦 変態 スケベ すけべ
    (?<![相忙黙])殺(?![到菌虫風]) 死ね(?![ばなる]) 死体 死刑 処刑 拷問 虐待 暴行 殴 首を[吊つ絞] 血まみれ 切腹
  `),
);

/**
 * Whether a sentence is free of sex, violence and swearing, as far as its words show.
 * @param {{ text: string, translation: string }} sentence
 */
export const isMild = ({ text, translation }) =>
  !HARSH_JAPANESE.test(text) && !HARSH_ENGLISH.test(translation);
