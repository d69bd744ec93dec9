import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/** The picture in a row that is a checkbox. @param {{ isTicked: boolean }} props */
export function TickBox({ isTicked }) {
  const { colors } = useTheme();
  const Box = isTicked ? SquareCheck : Square;
  return (
    <Box
      size={24}
      color={isTicked ? colors.primary : colors.outline}
      aria-hidden
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({ box: { flexShrink: 0 } });
