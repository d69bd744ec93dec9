import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/**
 * A sheet of paper on the background.
 * @param {import('react-native').ViewProps} props
 */
export function Panel({ style, ...rest }) {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.hairline };
  return <View style={[styles.panel, look, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, padding: SPACE.lg, borderWidth: 1, borderRadius: RADIUS.lg },
});
