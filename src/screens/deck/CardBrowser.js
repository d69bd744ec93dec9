import { useNavigation } from '@react-navigation/native';
import debounce from 'lodash/debounce.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ListButton } from '../../components/lists/ListButton.js';
import { Button } from '../../components/ui/Button.js';
import { List } from '../../components/ui/List.js';
import { Message } from '../../components/ui/Message.js';
import { Screen } from '../../components/ui/Screen.js';
import { SearchBox, TYPING_PAUSE_MS } from '../../components/ui/SearchBox.js';
import { SearchTooLong } from '../../components/ui/SearchTooLong.js';
import { useDeckPage } from '../../context/deck/deckQueries.js';
import { removeFromList } from '../../context/lists/listActions.js';
import { useAppDispatch, useQueueCounts } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { filterNames, WHOLE_DECK } from '../../core/deck/filter.js';
import { queryState } from '../../core/search/query.js';
import { CardActions } from './CardActions.js';
import { CardRow } from './CardRow.js';
import { FilterPanel } from './FilterPanel.js';
import { ListBar } from './ListBar.js';
import { useSelection } from './useSelection.js';

/**
 * @import { DeckFilter } from '../../core/deck/filter.js'
 * @import { Card } from '../../core/review/card.js'
 */

const FIRST_PAGE = 40;

/**
 * A whole screen of cards to search, filter and select: the deck, or one list.
 * @param {object} props
 * @param {string} props.title
 * @param {number} [props.listId]
 * @param {React.ReactNode} props.action
 * @param {React.ReactNode} props.footer
 */
export function CardBrowser({ title, listId, action, footer: idleFooter }) {
  /** @type {import('../../navigations/routes.js').StackProps<'Deck'>['navigation']} */
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const counts = useQueueCounts();
  const [text, setText] = useState('');
  const [asked, setAsked] = useState({ filter: WHOLE_DECK, limit: FIRST_PAGE });
  const [isFiltering, setFiltering] = useState(false);
  const list = useRef(/** @type {import('react-native').FlatList | null} */ (null));
  const page = useDeckPage({ ...asked, filter: { ...asked.filter, ways: counts.ways, listId } });
  const selection = useSelection(page?.filter);
  const { chosen, toggle, clear } = selection;

  // What is selected is always among what is listed, so nothing out of sight can be removed.
  const narrow = useCallback(
    (/** @type {Partial<DeckFilter>} */ change) => {
      setAsked(({ filter }) => ({ filter: { ...filter, ...change }, limit: FIRST_PAGE }));
      clear();
    },
    [clear],
  );
  const narrowAfterPause = useMemo(() => debounce(narrow, TYPING_PAUSE_MS), [narrow]);
  useEffect(() => narrowAfterPause.cancel, [narrowAfterPause]);

  /** @param {string} typed */
  function type(typed) {
    setText(typed);
    narrowAfterPause({ text: typed });
  }
  const open = useCallback(
    (/** @type {Card} */ { kind, key }) => {
      Keyboard.dismiss();
      navigation.navigate('Card', { kind, item: key });
    },
    [navigation],
  );
  // Doubling keeps the cost of a long scroll in step with its length.
  const readMore = () =>
    !isFiltering && page?.hasMore && setAsked({ ...asked, limit: 2 * page.cards.length });

  function toggleFilters() {
    setFiltering(!isFiltering);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const searchLabel = listId === undefined ? 'Search your deck' : 'Search this list';
  const header = (
    <>
      <SearchBox label={searchLabel} hint={searchLabel} text={text} onChange={type} />
      <ListBar
        page={page}
        selection={selection}
        isFiltering={isFiltering}
        onFilter={toggleFilters}
      />
      {isFiltering && <FilterPanel filter={{ ...asked.filter, listId }} onChange={narrow} />}
    </>
  );
  const nothingFits = page?.cards.length === 0 && (
    <View style={styles.padded}>
      {queryState(page.filter.text) === 'tooLong' ? (
        <SearchTooLong />
      ) : (
        <Message title="No cards match" text={filterNames(page.filter).join(' · ')}>
          <Button
            kind="secondary"
            label="Show all cards"
            onPress={() => {
              type('');
              narrow(WHOLE_DECK);
            }}
          />
        </Message>
      )}
    </View>
  );
  function footer() {
    if (isFiltering) return <Button label="Show the cards" onPress={toggleFilters} />;
    if (!chosen) return idleFooter;
    if (listId === undefined)
      return <CardActions cards={[...chosen.values()]} onDone={selection.end} />;
    const takeOut = async () =>
      (await dispatch(removeFromList(listId, [...chosen.keys()]))) && selection.end();
    return (
      <Button
        kind="secondary"
        label="Take out of this list"
        disabled={chosen.size === 0}
        onPress={takeOut}
      />
    );
  }
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      action={
        chosen ? (
          <>
            <ListButton find={async () => ({ deckIds: [...chosen.keys()] })} />
            <Button kind="plain" label="Done" onPress={selection.end} />
          </>
        ) : (
          action
        )
      }
      footer={footer()}
    >
      <List
        ref={list}
        testID="cards"
        // The filters fill a phone's screen, so rows under them would be drawn at each choice for nothing.
        data={isFiltering ? [] : page?.cards}
        renderItem={({ item }) => (
          <CardRow
            card={item}
            now={counts.now}
            isChosen={chosen?.has(item.deckId)}
            onPress={chosen ? toggle : open}
            onLongPress={toggle}
          />
        )}
        keyExtractor={({ id }) => String(id)}
        ListHeaderComponent={header}
        ListEmptyComponent={nothingFits || undefined}
        onEndReached={readMore}
        windowSize={3}
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.lg } });
