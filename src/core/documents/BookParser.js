import { Parser } from 'htmlparser2';
import { DEEPEST_MARKUP, refusal } from './refusals.js';

/**
 * Refuses markup with too many open tags, since each tag costs the library time for every open one.
 * `ShallowParser` would read on, but could no longer tell a book's ruby from its text.
 */
export class BookParser extends Parser {
  /** @override @param {number} start @param {number} end */
  onopentagname(start, end) {
    // @ts-expect-error The library keeps its list of open tags private.
    if (this.stack.length > DEEPEST_MARKUP) throw refusal('tooDeep');
    super.onopentagname(start, end);
  }
}
