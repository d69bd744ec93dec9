import { Parser } from 'htmlparser2';

const DEEPEST = 256;
/** What they hold is no markup, so they cannot nest. */
const RAW_TEXT_TAGS = ['script', 'style'];

/**
 * Takes every tag as empty once too many are open, much as a browser does. Each tag costs the
 * library time for every open one, so 166,000 unclosed tags would take seconds.
 */
export class ShallowParser extends Parser {
  /** @override @param {string} name */
  isVoidElement(name) {
    // @ts-expect-error The library keeps its list of open tags private.
    const isTooDeep = this.stack.length >= DEEPEST;
    return (isTooDeep && !RAW_TEXT_TAGS.includes(name)) || super.isVoidElement(name);
  }
}
