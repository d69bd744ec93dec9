import { StyleSheet } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { Tappable } from './Tappable.js';

/** A row of a list, on a line of the notebook. @param {React.ComponentProps<typeof Tappable>} props */
export function RuledRow({ style, ...rest }) {
  const { colors } = useTheme();
  return <Tappable style={[styles.row, { borderColor: colors.hairline }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    borderBottomWidth: 1,
  },
});
