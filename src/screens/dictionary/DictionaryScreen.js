import debounce from 'lodash/debounce.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KanjiOffer } from '../../components/kanji/KanjiOffer.js';
import { Message } from '../../components/ui/Message.js';
import { AnswerNote } from './AnswerNote.js';
import { PhraseRow } from './PhraseRow.js';
import { ResultRow } from './ResultRow.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SearchBox } from '../../components/ui/SearchBox.js';
import { StarterNotice } from '../../components/dictionary/StarterNotice.js';
import { usePhraseIndex, useSearch } from '../../context/dictionary/dictionaryQueries.js';
import { List } from '../../components/ui/List.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { withPhrases } from '../../core/search/answer.js';
import { findPhrases } from '../../core/search/phrases.js';
import { MAX_QUERY_LENGTH, queryState } from '../../core/search/query.js';
import { SampleSearches } from './SampleSearches.js';

const TYPING_PAUSE_MS = 150;
const ROWS_ON_A_TALL_PHONE = 10;

// Not keyboardDismissMode: in a browser that takes the focus away on any scroll, even the app's own.
const KEYBOARD_BEHAVIOUR = { onScrollBeginDrag: Keyboard.dismiss };

/** @param {{ children: React.ReactNode }} props */
const NoResults = ({ children }) => (
  <Page {...KEYBOARD_BEHAVIOUR}>
    {children}
    <StarterNotice />
  </Page>
);

/** @param {import('../../navigations/routes.js').TabProps<'Dictionary'>} props */
export function DictionaryScreen({ navigation, route }) {
  const { showRomaji } = useSettings();
  const [text, setText] = useState(String(route.params?.q ?? ''));
  const [query, setQuery] = useState(text);
  const answer = useSearch(query);
  const phraseIndex = usePhraseIndex(undefined);
  const rows = useMemo(
    () =>
      answer ? withPhrases(answer.text, answer, findPhrases(phraseIndex ?? [], answer.text)) : [],
    [answer, phraseIndex],
  );
  const list = useRef(/** @type {import('react-native').FlatList | null} */ (null));

  const searchAfterPause = useMemo(() => debounce(setQuery, TYPING_PAUSE_MS), []);
  useEffect(() => searchAfterPause.cancel, [searchAfterPause]);

  /** @param {string} typed */
  function type(typed) {
    setText(typed);
    searchAfterPause(typed);
    if (queryState(typed) !== 'ready') searchAfterPause.flush();
  }

  // The route holds the last search, so that a reload in the browser comes back to it.
  const answered = answer?.text;
  useEffect(() => {
    if (answered === undefined) return;
    list.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.setParams({ q: queryState(answered) === 'ready' ? answered : undefined });
  }, [answered, navigation]);

  const openWord = useCallback(
    (/** @type {{ id: number, sense: number | null }} */ { id, sense }) => {
      Keyboard.dismiss();
      navigation.navigate('Word', sense === null ? { id } : { id, sense });
    },
    [navigation],
  );
  const openPhrase = useCallback(
    (/** @type {string} */ id) => {
      Keyboard.dismiss();
      navigation.navigate('Phrase', { id });
    },
    [navigation],
  );
  const renderRow = useCallback(
    (/** @type {{ item: (typeof rows)[number] }} */ { item }) =>
      'text' in item ? (
        <PhraseRow phrase={item} showRomaji={showRomaji} onOpen={openPhrase} />
      ) : (
        <ResultRow result={item} showRomaji={showRomaji} onOpen={openWord} />
      ),
    [showRomaji, openWord, openPhrase],
  );

  function body() {
    if (queryState(text) === 'tooLong') {
      return (
        <NoResults>
          <Message
            title="That search is too long"
            text={`Use at most ${MAX_QUERY_LENGTH} characters.`}
          />
        </NoResults>
      );
    }
    if (queryState(text) === 'blank' || !answer || queryState(answer.text) !== 'ready') {
      return (
        <NoResults>
          <SampleSearches onSearch={type} />
        </NoResults>
      );
    }
    if (rows.length === 0) {
      return (
        <NoResults>
          <KanjiOffer text={answer.text} inPage />
          <Message title="No matches — try kana or a shorter word." />
        </NoResults>
      );
    }
    return (
      <List
        ref={list}
        testID="results"
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        initialNumToRender={ROWS_ON_A_TALL_PHONE}
        windowSize={3}
        {...KEYBOARD_BEHAVIOUR}
        ListHeaderComponent={
          <>
            <KanjiOffer text={answer.text} />
            <AnswerNote
              respelled={answer.respelled}
              byWord={answer.byWord && !('text' in rows[0])}
            />
          </>
        }
        ListFooterComponent={Footer}
      />
    );
  }

  return (
    <Screen title="Dictionary">
      <SearchBox
        label="Search the dictionary"
        hint="English, Japanese or romaji"
        text={text}
        onChange={type}
      />
      {body()}
    </Screen>
  );
}

/** By position, so that the next search refills the rows instead of building new ones. */
const rowKey = (/** @type {unknown} */ _, /** @type {number} */ index) => String(index);

const Footer = () => <StarterNotice style={styles.notice} />;

const styles = StyleSheet.create({ notice: { margin: SPACE.lg } });
