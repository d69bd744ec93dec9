import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Choice } from '../../components/ui/Choice.js';
import { SPACE } from '../../context/theme/theme.js';
import { ORDERS, STATUSES } from '../../core/deck/filter.js';
import { CARD_KINDS, KINDS } from '../../core/kinds.js';
import { LEVELS } from '../../core/levels.js';

/** @import { DeckFilter } from '../../core/deck/filter.js' */

/** @template {string} Key @param {Record<Key, unknown>} names */
const keysOf = (names) => /** @type {Key[]} */ (Object.keys(names));

/** @template {string} Value @param {Parameters<typeof Choice<Value>>[0]} props */
const NamedChoice = (props) => (
  <View style={styles.choice}>
    <AppText variant="small" color="muted" bold>
      {props.label}
    </AppText>
    <Choice {...props} />
  </View>
);

/** @param {{ filter: DeckFilter, onChange: (change: Partial<DeckFilter>) => void }} props */
export const FilterPanel = ({ filter, onChange }) => (
  <View style={styles.panel}>
    <NamedChoice
      label="Show"
      inThirds
      options={keysOf(STATUSES)}
      nameOf={(status) => STATUSES[status].name}
      value={filter.status}
      onChange={(status) => onChange({ status, order: STATUSES[status].order })}
    />
    <NamedChoice
      label="Level"
      options={/** @type {const} */ (['all', ...LEVELS])}
      nameOf={(level) => (level === 'all' ? 'All' : level)}
      value={filter.level}
      onChange={(level) => onChange({ level })}
    />
    <NamedChoice
      label="Kind"
      inThirds
      options={/** @type {const} */ (['all', ...CARD_KINDS])}
      nameOf={(kind) => (kind === 'all' ? 'All' : KINDS[kind].heading)}
      value={filter.kind}
      onChange={(kind) => onChange({ kind })}
    />
    <NamedChoice
      label="Sort by"
      options={keysOf(ORDERS)}
      nameOf={(order) =>
        order === 'added' && filter.listId !== undefined ? 'As listed' : ORDERS[order]
      }
      value={filter.order}
      onChange={(order) => onChange({ order })}
    />
  </View>
);

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  choice: { gap: SPACE.xs },
});
