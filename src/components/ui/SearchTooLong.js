import { MAX_QUERY_LENGTH } from '../../core/search/query.js';
import { Message } from './Message.js';

export const SearchTooLong = () => (
  <Message title="That search is too long" text={`Use at most ${MAX_QUERY_LENGTH} characters.`} />
);
