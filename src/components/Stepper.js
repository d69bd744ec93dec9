import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../context/theme.js';
import { useTheme } from '../context/ThemeProvider.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {number} props.value
 * @param {{ min: number, max: number, step: number }} props.range
 * @param {(value: number) => void} props.onChange
 * @param {(value: number) => string} [props.format]
 */
export function Stepper({ label, value, range: { min, max, step }, onChange, format = String }) {
  const { colors } = useTheme();
  /** @param {number} change */
  const move = (change) => onChange(clamp(round(value + change, 1), min, max));
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <IconButton
        label={`Decrease ${label.toLowerCase()}`}
        icon={Minus}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <AppText bold centered aria-live="polite" style={styles.value}>
        {format(value)}
      </AppText>
      <IconButton
        label={`Increase ${label.toLowerCase()}`}
        icon={Plus}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  value: { minWidth: TOUCH_TARGET },
});
