import debounce from 'lodash/debounce.js';
import Brush from 'lucide-react-native/icons/brush';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useState } from 'react';
import { StarterNotice } from '../../components/dictionary/StarterNotice.js';
import { KanjiOffer } from '../../components/kanji/KanjiOffer.js';
import { DrawingPad } from '../../components/lookup/DrawingPad.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Message } from '../../components/ui/Message.js';
import { SearchTooLong } from '../../components/ui/SearchTooLong.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SearchBox, TYPING_PAUSE_MS } from '../../components/ui/SearchBox.js';
import { useAnswer } from '../../context/dictionary/dictionaryQueries.js';
import { queryState } from '../../core/search/query.js';
import { AnswerList, KEYBOARD_BEHAVIOUR } from './AnswerList.js';
import { IdlePage } from './IdlePage.js';
import { usePad } from './usePad.js';

/** @param {{ children: React.ReactNode }} props */
const NoResults = ({ children }) => (
  <Page {...KEYBOARD_BEHAVIOUR}>
    {children}
    <StarterNotice />
  </Page>
);

/** @param {import('../../navigations/routes.js').TabProps<'Dictionary'>} props */
export function DictionaryScreen({ navigation, route }) {
  const [text, setText] = useState(String(route.params?.q ?? ''));
  const [query, setQuery] = useState(text);
  const pad = usePad();
  const answer = useAnswer(query);

  const searchAfterPause = useMemo(() => debounce(setQuery, TYPING_PAUSE_MS), []);
  useEffect(() => searchAfterPause.cancel, [searchAfterPause]);

  /** @param {string} typed */
  function type(typed) {
    setText(typed);
    searchAfterPause(typed);
    if (queryState(typed) !== 'ready') searchAfterPause.flush();
  }

  /** Nothing more is being typed, so there is no pause to wait for. @param {string} next */
  function searchNow(next) {
    type(next);
    searchAfterPause.flush();
  }
  const openParts = () => navigation.navigate('Parts');

  // The parts picker comes back with its kanji in the route.
  const picked = route.params?.add;
  const [added, setAdded] = useState(/** @type {string | undefined} */ (undefined));
  if (picked !== added) {
    setAdded(picked);
    if (picked) {
      setText(text + picked);
      setQuery(text + picked);
    }
  }
  useEffect(() => {
    if (picked) navigation.setParams({ add: undefined });
  }, [picked, navigation]);

  // The route holds the last search, so that a reload in the browser comes back to it.
  const answered = answer?.text;
  useEffect(() => {
    if (answered === undefined) return;
    navigation.setParams({ q: queryState(answered) === 'ready' ? answered : undefined });
  }, [answered, navigation]);

  function body() {
    if (queryState(text) === 'tooLong') {
      return (
        <NoResults>
          <SearchTooLong />
        </NoResults>
      );
    }
    if (queryState(text) === 'blank' || !answer || queryState(answer.text) !== 'ready') {
      return (
        <NoResults>
          <IdlePage onSearch={type} onDraw={pad.isOpen ? null : pad.open} onParts={openParts} />
        </NoResults>
      );
    }
    if (answer.rows.length === 0) {
      return (
        <NoResults>
          <KanjiOffer text={answer.text} inPage />
          <Message title="No matches — try kana or a shorter word." />
        </NoResults>
      );
    }
    return <AnswerList answer={answer} navigation={navigation} />;
  }

  return (
    <Screen
      title="Dictionary"
      footer={
        pad.isOpen && (
          <DrawingPad
            onPick={(character) => searchNow(text + character)}
            onDelete={text ? () => searchNow([...text].slice(0, -1).join('')) : undefined}
            onParts={openParts}
          />
        )
      }
    >
      <SearchBox
        label="Search the dictionary"
        hint="English, Japanese or romaji"
        text={text}
        onChange={type}
        onFocus={pad.close}
        focusOnClear={!pad.isOpen}
        action={
          <IconButton
            label={pad.isOpen ? 'Close the drawing pad' : 'Draw a kanji'}
            icon={pad.isOpen ? ChevronDown : Brush}
            onPress={pad.isOpen ? pad.close : pad.open}
          />
        }
      />
      {body()}
    </Screen>
  );
}
