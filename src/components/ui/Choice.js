import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

/**
 * One of a few options, side by side.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.label
 * @param {readonly Value[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 * @param {(value: Value) => string} [props.nameOf]
 * @param {boolean} [props.inThirds] For more options than one line holds, so that none stands alone.
 */
export function Choice({ label, options, value, onChange, nameOf = String, inThirds }) {
  const { colors } = useTheme();
  const chosen = { backgroundColor: colors.primary, borderColor: colors.primary };
  const other = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, inThirds && styles.third, option === value ? chosen : other]}
        >
          <AppText bold centered color={option === value ? 'onPrimary' : 'text'}>
            {nameOf(option)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  third: { minWidth: '30%' },
  option: { flexGrow: 1, paddingHorizontal: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.md },
});
