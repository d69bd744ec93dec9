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

/** @import { DeckFilter } from '../../core/deck/filter.js' */

/** @param {{ filter: DeckFilter }} props */
function Count({ filter }) {
  const count = useDeckCount(filter);
  return count !== undefined && [countOf(count, 'card'), ...filterNames(filter)].join(' · ');
}

/**
 * How many cards are listed or selected, and the ways to change that.
 * @param {object} props
 * @param {DeckFilter | undefined} props.filter Of the cards that are listed, once they are.
 * @param {ReturnType<typeof import('./useSelection.js').useSelection>} props.selection
 * @param {boolean} props.isFiltering
 * @param {() => void} props.onFilter
 */
export function ListBar({ filter, selection: { chosen, choose }, isFiltering, onFilter }) {
  const dispatch = useAppDispatch();
  async function chooseAll() {
    const cards = filter && (await dispatch(findDeckIds(filter)));
    if (cards) choose(cards);
  }
  return (
    <View style={styles.bar}>
      <AppText variant="small" color="muted" aria-live="polite" style={styles.count}>
        {chosen ? `${countOf(chosen.size, 'card')} selected` : filter && <Count filter={filter} />}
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
          onPress={chosen ? chooseAll : () => choose([])}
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
