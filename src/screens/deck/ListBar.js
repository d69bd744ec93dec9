import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { findDeckIds, useDeckCount } from '../../context/deck/deckQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { filterNames } from '../../core/deck/filter.js';
import { countOf } from '../../core/text/wording.js';

/**
 * @import { DeckFilter } from '../../core/deck/filter.js'
 * @typedef {Awaited<ReturnType<typeof import('../../context/deck/deckReads.js').readDeckPage>>} DeckPage
 */

/** @param {{ filter: DeckFilter, count: number }} counted */
const describe = ({ filter, count }) =>
  [countOf(count, 'card'), ...filterNames(filter)].join(' · ');

/** @param {{ filter: DeckFilter }} props */
function Count({ filter }) {
  const counted = useDeckCount(filter);
  return counted && describe(counted);
}

/** A page that holds all the cards spares a second pass over the deck. @param {DeckPage} page */
const countOfPage = ({ filter, cards, hasMore }) =>
  hasMore ? <Count filter={filter} /> : describe({ filter, count: cards.length });

/**
 * How many cards are listed or selected, and the ways to change that.
 * @param {object} props
 * @param {DeckPage | undefined} props.page
 * @param {ReturnType<typeof import('./useSelection.js').useSelection>} props.selection
 * @param {boolean} props.isFiltering
 * @param {() => void} props.onFilter
 */
export function ListBar({ page, selection: { chosen, choose }, isFiltering, onFilter }) {
  const dispatch = useAppDispatch();
  async function chooseAll() {
    const cards = page && (await dispatch(findDeckIds(page.filter)));
    if (cards) choose(cards);
  }
  function select() {
    if (isFiltering) onFilter();
    if (chosen) chooseAll();
    else choose([]);
  }
  return (
    <View style={styles.bar}>
      <AppText variant="small" color="muted" aria-live="polite" style={styles.count}>
        {chosen ? `${countOf(chosen.size, 'card')} selected` : page && countOfPage(page)}
      </AppText>
      <View style={styles.buttons}>
        <Button
          kind="plain"
          icon={isFiltering ? ChevronUp : SlidersHorizontal}
          label="Filter"
          aria-expanded={isFiltering}
          onPress={onFilter}
          style={styles.button}
        />
        <Button
          kind="plain"
          label={chosen ? 'Select all' : 'Select'}
          onPress={select}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  button: { paddingHorizontal: SPACE.sm },
});
