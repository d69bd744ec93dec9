import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';

/**
 * A heading on a ruled line, and what belongs under it.
 * @param {{ title: string, children: React.ReactNode }} props
 */
export function Section({ title, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <View style={[styles.rule, { borderColor: colors.hairline }]}>
        <AppText role="heading" aria-level={2} variant="small" color="muted" bold>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
  rule: { paddingBottom: SPACE.xs, borderBottomWidth: 1 },
});
