import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';

/**
 * A few numbers, side by side between ruled lines.
 * @param {{ figures: { label: string, value: string | number, color?: import('../../context/theme/theme.js').ColorName }[] }} props
 */
export function Figures({ figures }) {
  const { colors, largeText } = useTheme();
  return (
    <View style={!largeText && styles.row}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={
            largeText
              ? styles.line
              : [styles.cell, index > 0 && styles.ruled, { borderColor: colors.hairline }]
          }
        >
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="small" color="muted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs },
  ruled: { borderLeftWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  label: { flexShrink: 1 },
});
