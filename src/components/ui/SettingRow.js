import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';

/**
 * A setting's name, a line about it and its control, which goes below when it needs the width.
 * @param {{ label: string, hint?: string, stacked?: boolean, children: React.ReactNode }} props
 */
export function SettingRow({ label, hint, stacked, children }) {
  const isStacked = useTheme().largeText || stacked;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={!isStacked && styles.words}>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="small" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
