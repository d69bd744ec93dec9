import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import { SearchBox, TYPING_PAUSE_MS } from '../../components/ui/SearchBox.js';
import { SearchTooLong } from '../../components/ui/SearchTooLong.js';
import { queryState } from '../../core/search/query.js';
import { FoundLessons } from './FoundLessons.js';

/**
 * A box, and under it what it finds. While it is blank, the children stand there.
 * @param {Omit<React.ComponentProps<typeof FoundLessons>, 'text'> & { children: React.ReactNode }} props
 */
export function LessonSearch({ children, ...search }) {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const searchAfterPause = useMemo(() => debounce(setQuery, TYPING_PAUSE_MS), []);
  useEffect(() => searchAfterPause.cancel, [searchAfterPause]);

  /** @param {string} typed */
  function type(typed) {
    setText(typed);
    searchAfterPause(typed);
  }
  const state = queryState(query);
  return (
    <>
      <SearchBox
        label="Find a lesson"
        hint="Find a lesson by title or word"
        text={text}
        onChange={type}
      />
      {state === 'blank' && children}
      {state === 'tooLong' && <SearchTooLong />}
      {state === 'ready' && <FoundLessons {...search} text={query} />}
    </>
  );
}
