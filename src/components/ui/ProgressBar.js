import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/** @param {{ label: string, percent: number, style?: import('react-native').ViewProps['style'] }} props */
export function ProgressBar({ label, percent, style }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.hairline }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.xs, borderRadius: RADIUS.sm } });
