import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { itemId } from '../../core/item.js';
import { DeckToggle } from './DeckToggle.js';
import { CardKnownButton } from './KnownButton.js';

/**
 * The footer of an item's screen: one row, where the two fit.
 * @param {React.ComponentProps<typeof DeckToggle>} props
 */
export const ItemActions = ({ newCard, card }) => (
  <View style={styles.row}>
    <CardKnownButton card={card} key={itemId(newCard)} scope={[newCard]} style={styles.known} />
    <View style={styles.main}>
      <DeckToggle newCard={newCard} card={card} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  known: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  main: { flexGrow: 8, flexShrink: 1 },
});
