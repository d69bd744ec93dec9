import _ from 'lodash';

/**
 * The kanji whose shape is known, the most used first: by their rank in newspapers, and beyond that
 * by the number of words that they spell.
 * @param {Pick<import('../loadContent.js').LoadedContent, 'course' | 'characters' | 'entries'>} content
 */
export function kanjiByUse({ course, characters, entries }) {
  const ranks = new Map(characters.kanji.map(({ character, rank }) => [character, rank]));
  const words = _.countBy(
    entries.flatMap(({ spellings }) => _.uniq(spellings.flatMap(({ text }) => [...text]))),
  );
  // KanjiVG draws some kanji twice, the second time under a code that Unicode folds into the first.
  const drawn = [...characters.drawings.keys()].filter(
    (character) => ranks.has(character) && character === character.normalize('NFC'),
  );
  return _.sortBy(
    _.union([...course.kanji.pages.keys()], drawn),
    (character) => ranks.get(character) ?? Infinity,
    (character) => -(words[character] ?? 0),
  );
}
