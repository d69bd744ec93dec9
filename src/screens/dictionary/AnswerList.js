import { memo, useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { StarterNotice } from '../../components/dictionary/StarterNotice.js';
import { KanjiOffer } from '../../components/kanji/KanjiOffer.js';
import { List } from '../../components/ui/List.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { AnswerNote } from './AnswerNote.js';
import { GrammarRow } from './GrammarRow.js';
import { NamesRow } from './NamesRow.js';
import { PhraseRow } from './PhraseRow.js';
import { ResultRow } from './ResultRow.js';

/**
 * @typedef {import('../../core/search/rows.js').AnswerRow[]} Rows
 * @typedef {import('../../core/search/answer.js').Answer & { text: string, rows: Rows }} Answer
 * @typedef {import('../../navigations/routes.js').TabProps<'Dictionary'>['navigation']} Navigation
 */

const ROWS_ON_A_TALL_PHONE = 10;

// Not keyboardDismissMode: in a browser that takes the focus away on any scroll, even the app's own.
export const KEYBOARD_BEHAVIOUR = { onScrollBeginDrag: Keyboard.dismiss };

/** @param {{ answer: Answer, navigation: Navigation }} props */
function Answers({ answer, navigation }) {
  const { rows } = answer;
  const { showRomaji } = useSettings();
  const list = useRef(/** @type {import('react-native').FlatList<Rows[number]> | null} */ (null));
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [answer.text]);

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
  const openPoint = useCallback(
    (/** @type {string} */ id) => {
      Keyboard.dismiss();
      navigation.navigate('Grammar', { id });
    },
    [navigation],
  );
  /** @param {Rows[number]} row */
  function drawRow(row) {
    if ('pattern' in row) return <GrammarRow point={row} onOpen={openPoint} />;
    if ('names' in row) return <NamesRow names={row.names} showRomaji={showRomaji} />;
    if ('text' in row)
      return <PhraseRow phrase={row} showRomaji={showRomaji} onOpen={openPhrase} />;
    return <ResultRow result={row} showRomaji={showRomaji} onOpen={openWord} />;
  }
  return (
    <List
      ref={list}
      testID="results"
      data={rows}
      renderItem={({ item }) => drawRow(item)}
      keyExtractor={rowKey}
      initialNumToRender={ROWS_ON_A_TALL_PHONE}
      windowSize={3}
      {...KEYBOARD_BEHAVIOUR}
      ListHeaderComponent={
        <>
          <KanjiOffer text={answer.text} />
          <AnswerNote
            respelled={answer.respelled}
            byWord={
              answer.byWord &&
              (!('text' in rows[0] || 'pattern' in rows[0]) || answer.unknown.length > 0)
            }
            unknown={answer.unknown}
          />
        </>
      }
      ListFooterComponent={Footer}
    />
  );
}

/** Not drawn again for each letter typed, only for each answer. */
export const AnswerList = memo(Answers);

/** By position, so that the next search refills the rows instead of building new ones. */
const rowKey = (/** @type {unknown} */ _, /** @type {number} */ index) => String(index);

const Footer = () => <StarterNotice style={styles.notice} />;

const styles = StyleSheet.create({ notice: { margin: SPACE.lg } });
