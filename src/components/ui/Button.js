import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

const INK = /** @type {const} */ ({
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'vermilion',
  plain: 'primary',
});

/**
 * @param {{ label: string, kind?: keyof typeof INK, icon?: import('lucide-react-native').LucideIcon }
 *   & React.ComponentProps<typeof Tappable>} props
 */
export function Button({ label, kind = 'primary', icon: Icon, style, ...rest }) {
  const { colors } = useTheme();
  const outlined = { backgroundColor: colors.surface, borderColor: colors.outline };
  const look = {
    primary: { backgroundColor: colors.primary, borderColor: colors.primary },
    secondary: outlined,
    danger: outlined,
    plain: { borderColor: 'transparent' },
  };
  return (
    <Tappable style={[styles.button, look[kind], style]} {...rest}>
      {Icon && <Icon size={20} color={colors[INK[kind]]} aria-hidden />}
      <AppText bold centered color={INK[kind]} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
