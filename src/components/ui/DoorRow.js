import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

/**
 * The way to another screen, with a line that says what is there.
 * @param {{ label: string, hint?: string, icon: import('lucide-react-native').LucideIcon, onPress: () => void }} props
 */
export function DoorRow({ label, hint, icon: Icon, onPress }) {
  const { colors, largeText } = useTheme();
  return (
    <Tappable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.row}>
      {!largeText && <Icon size={20} color={colors.primary} aria-hidden />}
      <View style={styles.words}>
        <AppText bold color="primary">
          {label}
        </AppText>
        {hint ? (
          <AppText variant="small" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <ChevronRight size={20} color={colors.outline} aria-hidden />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
