// Judges what is typed into a recall card.
import { isUsualForm, studySenses, summarizeSense } from '../dictionary/entry.js';
import { englishTerms, fold } from '../search/fold.js';
import { readRomaji } from '../search/romaji.js';
import { kanaText, plainText } from '../text/markup.js';
import { romanize } from '../text/romanize.js';
import { romanizeSentence } from '../text/romanizeSentence.js';
import { bare, typedAs } from '../text/typedAnswer.js';
import { exampleOf, meaningOf, segmentsOfFace } from './cardContent.js';

/**
 * @import { Entry, Segment } from '../dictionary/entry.js'
 * @import { Shown } from './cardContent.js'
 *
 * All the ways in which an answer may be written. `romaji` is the one that the app shows.
 * @typedef {{ spellings: string[], kana: string[], romaji: string, furigana: Segment[] }} Forms
 */

/** Spaces and hyphens between words are a matter of taste. @param {string} romaji */
const letters = (romaji) => bare(romaji).replace(/[ ']|(?<![aiueo])-/g, '');

/**
 * Search forgives a lost vowel length, and an answer may not. So only plain readings count, of the
 * text as typed, with a keyboard's nn, and with the oo and ee that some textbooks write.
 * @param {string} text Folded.
 */
function kanaSpeltBy(text) {
  const keyboard = text.replace(/nn/g, "n'");
  const textbook = text.replace(/oo/g, 'ō').replace(/ee/g, 'ei');
  return [text, keyboard, textbook].flatMap((spelling) =>
    readRomaji(spelling).whole.flatMap(({ kana, departures }) => (departures ? [] : kana)),
  );
}

/** @param {string} typed @param {Forms} forms */
function spells(typed, { spellings, kana, romaji, furigana }) {
  const text = bare(typed);
  if (spellings.some((spelling) => bare(spelling) === text)) return true;
  if (!/[a-zà-ū]/.test(text)) return kana.some(typedAs(typed, furigana));
  const spelt = kanaSpeltBy(text);
  return kana.some((answer) => spelt.includes(bare(answer))) || letters(romaji) === letters(text);
}

/** @param {Entry} entry @param {string | null} meaning Of the sense that is asked, if not the main one. @returns {Forms} */
function formsOfEntry(entry, meaning) {
  const senses = studySenses(entry);
  const { onlyFor } = senses.find((sense) => summarizeSense(sense) === meaning) ?? senses[0];
  /** A sense may be limited to some spellings, or to some readings. @param {{ text: string }[]} forms */
  function fitting(forms) {
    const texts = forms.map(({ text }) => text);
    const named = texts.filter((text) => onlyFor.includes(text));
    return named.length ? named : texts;
  }
  const kana = [entry.reading, ...fitting(entry.readings.filter(isUsualForm))];
  return {
    spellings: [entry.headword, ...fitting(entry.spellings)],
    kana,
    romaji: romanize(entry.reading, entry),
    furigana: segmentsOfFace({ ...entry, meaning: '' }),
  };
}

/** @param {Segment[][]} words @returns {Forms} */
const formsOfText = (words) => ({
  spellings: [plainText(words.flat())],
  kana: [kanaText(words.flat())],
  romaji: romanizeSentence(words),
  furigana: words.flat(),
});

/** The item itself, or the form that it has in the gap: 食べます as well as 食べる. @param {string} typed @param {Shown} shown */
export function isRecalled(typed, shown) {
  const { card, subject } = shown;
  const gap = exampleOf(shown)?.segments.filter(({ marked }) => marked) ?? [];
  const words =
    subject?.kind === 'phrase'
      ? subject.phrase.example.words
      : [[{ text: card.headword, reading: card.reading || undefined }]];
  const item =
    subject?.kind === 'word' ? formsOfEntry(subject.word, card.sense) : formsOfText(words);
  return (
    typed.trim() === card.spelling ||
    spells(typed, item) ||
    (gap.length > 0 && spells(typed, formsOfText([gap])))
  );
}

/** @param {string[]} glosses */
const termsOf = (glosses) => glosses.map((gloss) => englishTerms(fold(gloss)).short);

/**
 * Whether the text is another word that fits the card's prompt: one of its senses has one of the
 * prompt's glosses.
 * @param {string} typed @param {Shown} shown @param {Entry} other
 * @param {boolean} isConjugated Whether the text was found as a form of that word.
 */
export function isSynonym(typed, shown, other, isConjugated) {
  if (!isConjugated && !spells(typed, formsOfEntry(other, null))) return false;
  const wanted = termsOf(meaningOf(shown).split('; '));
  const glosses = [
    ...(other.courseMeaning?.split('; ') ?? []),
    ...other.senses.flatMap((sense) => sense.glosses),
  ];
  return termsOf(glosses).some((term) => wanted.includes(term));
}
