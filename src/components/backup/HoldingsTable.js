import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';

/** @typedef {import('../../context/backup/backupSlice.js').Offer['holdings']} Holdings */

const ROWS = /** @type {const} */ ([
  ['cards', 'Cards'],
  ['reviews', 'Reviews'],
  ['lessons', 'Lessons'],
  ['tests', 'Tests'],
  ['texts', 'Your texts'],
]);

/** @param {number} count */
const format = (count) => count.toLocaleString('en-US');

/**
 * What a backup holds, beside what it would replace.
 * @param {{ backup: Holdings, current?: Holdings }} props
 */
export function HoldingsTable({ backup, current }) {
  const { colors } = useTheme();
  return (
    <View>
      {ROWS.map(([field, name]) => (
        <View key={field} accessible style={[styles.row, { borderColor: colors.hairline }]}>
          <AppText style={styles.name}>{name}</AppText>
          {current && <AppText color="muted">{format(current[field])} now →</AppText>}
          <AppText bold>{format(backup[field])}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  name: { flexGrow: 1 },
});
