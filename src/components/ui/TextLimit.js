import { charactersOver } from '../../core/text/textLimit.js';
import { countOf } from '../../core/text/wording.js';
import { AppText } from './AppText.js';

/** A box holds this many times its limit: a long paste is refused whole, and a huge one stalls nothing. */
const ROOM_PAST_LIMIT = 3;

/** The `maxLength` of a box with this limit. It never cuts a text down to one that would pass. @param {number} limit */
export const roomFor = (limit) => ROOM_PAST_LIMIT * limit;

/**
 * The line beside a text box, which states its limit and says when the text is past it.
 * @param {{ text: string, limit: number }} props
 */
export function TextLimit({ text, limit }) {
  const over = charactersOver(text, limit);
  const atLeast = text.length >= roomFor(limit) ? 'at least ' : '';
  return over ? (
    <AppText role="alert" variant="small" color="vermilion" maxScale={1.5}>
      Too long to save, by {atLeast}
      {countOf(over, 'character')}. The limit is {countOf(limit, 'character')}.
    </AppText>
  ) : (
    <AppText variant="small" color="muted" maxScale={1.5}>
      Up to {countOf(limit, 'character')}
    </AppText>
  );
}
