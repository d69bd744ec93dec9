/** @import { Block } from '../reading/blocks.js' */
import sumBy from 'lodash/sumBy.js';
import { blocksOf } from '../reading/blocks.js';
import { isHeading, segmentsOf } from './markedText.js';

/**
 * A file that the learner brought in, without its text.
 * @typedef {object} Document
 * @property {string} title
 * @property {string | null} author
 * @property {string} format
 * @property {Omit<import('./chapters.js').Section, 'body'>[]} sections
 */

/** The rows of a stored section. @param {string} body @returns {Block[]} */
export const blocksOfSection = (body) =>
  body
    .split('\n')
    .flatMap((line) =>
      blocksOf(segmentsOf(line)).map((block) =>
        isHeading(line) ? { ...block, isTitle: true } : block,
      ),
    );

/** @param {Document} document @param {number} section */
export const sectionName = ({ sections }, section) =>
  sections[section]?.title ?? `Part ${section + 1}`;

/** @param {Document} document */
export const lengthOf = ({ sections }) => sumBy(sections, 'characters');
