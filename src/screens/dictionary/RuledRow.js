import { StyleSheet } from 'react-native';
import { Tappable } from '../../components/ui/Tappable.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/** @param {{ onPress: () => void, children: React.ReactNode }} props */
export function RuledRow({ onPress, children }) {
  const { colors } = useTheme();
  return (
    <Tappable onPress={onPress} style={[styles.row, { borderColor: colors.hairline }]}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
  },
});
