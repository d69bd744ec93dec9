/** @import { Part } from '../../../src/core/lookup/parts.js' */
/** @typedef {Pick<import('../loadContent.js').LoadedContent, 'course' | 'characters'>} Content */
import _ from 'lodash';
import { formInWords } from '../kanji/joyo.js';
import { namedPart } from '../kanji/writtenPages.js';

/**
 * Makes a function that gives the shapes in a kanji at any depth, and the kanji itself. The course
 * and KanjiVG divide some kanji differently, and a learner may see either.
 * @param {Content} content
 */
function shapeFinder({ course, characters }) {
  const { pages, parts } = course.kanji;
  const originOf = (/** @type {string} */ shape) => parts.get(shape)?.of ?? [];

  /** KanjiVG calls the flesh in 腹 月, and names each form's origin beside it. @param {string} character */
  function drawnIn(character) {
    const named = characters.drawings.get(character)?.shapes ?? [];
    const shapes = named.map((shape) => (shape === '月' && named.includes('肉') ? '⺝' : shape));
    return _.difference(shapes, shapes.flatMap(originOf));
  }

  return (/** @type {string} */ character) => {
    const shapes = new Set([character, ...drawnIn(character)]);
    for (const shape of shapes)
      for (const part of pages.get(formInWords(shape))?.parts ?? []) shapes.add(part);
    // 海 holds 水 in the form 氵. The parts of 水 are not in it, so origins come last.
    return _.union([...shapes], [...shapes].flatMap(originOf));
  };
}

/** Makes a function that counts a shape's strokes, or gives 0 if nothing tells. @param {Content} content */
function strokeCounter({ course, characters }) {
  const published = new Map(characters.kanji.map((kanji) => [kanji.character, kanji]));
  const listed = (/** @type {string} */ shape) =>
    (characters.drawings.get(shape) ?? published.get(shape))?.strokeCount ?? NaN;

  /** No source lists 丷, so it has what most often remains of a kanji without its other parts. @param {string} shape */
  function remainder(shape) {
    const remainders = [...course.kanji.pages.values()]
      .filter(({ parts }) => parts.includes(shape))
      .map(
        ({ character, parts }) => listed(character) - _.sum(_.without(parts, shape).map(listed)),
      );
    return _.maxBy(
      Object.values(_.groupBy(remainders.filter((count) => count > 0))),
      'length',
    )?.[0];
  }
  return (/** @type {string} */ shape) => listed(shape) || (remainder(shape) ?? 0);
}

/**
 * Every named part with the kanji that hold it, the part of most kanji first.
 * @param {string[]} kanji The most used first. @param {Content} content
 * @returns {Part[]}
 */
export function listParts(kanji, content) {
  const [shapesIn, countStrokes] = [shapeFinder(content), strokeCounter(content)];
  const written = content.course.kanji;
  const held = Map.groupBy(
    kanji.flatMap((character) => shapesIn(character).map((shape) => ({ shape, character }))),
    ({ shape }) => shape,
  );
  const strokesOf = _.memoize(countStrokes);
  const parts = [...written.parts.keys()].map((shape) => {
    const [[, name, origin = null]] = namedPart(shape, written);
    /** @type {string[]} */
    const holders = [];
    for (const { character } of held.get(shape) ?? []) {
      holders[strokesOf(character)] = (holders[strokesOf(character)] ?? '') + character;
    }
    return {
      shape,
      name,
      kanji: origin,
      strokeCount: strokesOf(shape),
      holders: Array.from(holders, (characters) => characters ?? ''),
    };
  });
  // Counted as the course divides them: at any depth, a lone 丿 would be the commonest part of all.
  const uses = _.countBy([...written.pages.values()].flatMap((page) => _.uniq(page.parts)));
  return _.sortBy(parts, ({ shape }) => -(uses[shape] ?? 0));
}
