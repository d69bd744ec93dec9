import clamp from 'lodash/clamp.js';
import round from 'lodash/round.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

const REPEAT_MS = 90;

/**
 * A number between minus and plus buttons, which repeat while held.
 * @param {object} props
 * @param {string} props.label
 * @param {number} props.value
 * @param {{ min: number, max: number, step: number }} props.range
 * @param {(step: (value: number) => number) => void} props.onChange Handed the step and not its
 *   result, since `value` lags behind quick taps.
 * @param {(value: number) => string} [props.format]
 */
export function Stepper({ label, value, range: { min, max, step }, onChange, format = String }) {
  const { colors } = useTheme();
  const [heldDirection, setHeldDirection] = useState(0);
  /** @param {number} direction */
  const stepBy = (direction) => (/** @type {number} */ from) =>
    clamp(round(from + direction * step, 1), min, max);

  const nextWhileHeld = stepBy(heldDirection)(value);
  useEffect(() => {
    if (!heldDirection || nextWhileHeld === value) return undefined;
    const timer = setTimeout(() => onChange(() => nextWhileHeld), REPEAT_MS);
    return () => clearTimeout(timer);
  }, [heldDirection, nextWhileHeld, value, onChange]);

  /** @param {1 | -1} direction */
  const pressProps = (direction) => ({
    disabled: stepBy(direction)(value) === value,
    repeats: 'step',
    onPress: () => onChange(stepBy(direction)),
    onLongPress: () => setHeldDirection(direction),
    // A button that is disabled while held, at the end of the range, reports no release.
    onPressIn: () => setHeldDirection(0),
    onPressOut: () => setHeldDirection(0),
  });
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <IconButton label={`Decrease ${label.toLowerCase()}`} icon={Minus} {...pressProps(-1)} />
      <AppText bold centered aria-live="polite" style={styles.value}>
        {format(value)}
      </AppText>
      <IconButton label={`Increase ${label.toLowerCase()}`} icon={Plus} {...pressProps(1)} />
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
