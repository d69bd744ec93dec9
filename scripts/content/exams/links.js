/** @import { Item } from '../../../src/core/item.js' */
import _ from 'lodash';
import { grammarItem } from '../../../src/core/grammar/point.js';
import { wordItem } from '../../../src/core/item.js';
import { faultAt } from '../course/readTable.js';
import { listIn } from './readExams.js';

/**
 * Finds the course words and grammar points that a question names.
 * @param {Pick<import('../loadContent.js').LoadedContent, 'course' | 'grammar'>} content
 * @returns {(row: { link: string, place: string }) => Item[]}
 */
export function linkFinder({ course, grammar }) {
  const points = new Set(_.map(grammar.points, 'id'));
  const words = Map.groupBy(course.words, ({ writing }) => writing);
  return ({ link, place }) =>
    listIn(link).map((name) => {
      if (points.has(name)) return grammarItem(name);
      const [, writing, hint] = /^(.*?)(?:\[(.+)\])?$/.exec(name) ?? [];
      const found = (words.get(writing) ?? []).filter(
        ({ id, reading }) => !hint || hint === reading || hint === String(id),
      );
      if (found.length === 1) return wordItem(found[0].id);
      if (!found.length) throw faultAt(place, `the course has no word or grammar point ${name}.`);
      const choices = found.map(({ id, reading, meaning }) => `${reading} or ${id} (${meaning})`);
      throw faultAt(place, `say in brackets which ${writing} is meant: ${choices.join(', ')}.`);
    });
}
