import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { Tappable } from './Tappable.js';

/**
 * @param {{ label: string, icon: import('lucide-react-native').LucideIcon, isFilled?: boolean, color?: import('../../context/theme/theme.js').ColorName }
 *   & React.ComponentProps<typeof Tappable>} props
 */
export function IconButton({ label, icon: Icon, isFilled, color = 'primary', style, ...rest }) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon size={24} color={colors[color]} fill={isFilled ? colors[color] : 'none'} aria-hidden />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
