import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { trackName } from '../../core/lessons/tracks.js';
import { AppText } from '../ui/AppText.js';
import { RuledRow } from '../ui/RuledRow.js';

/**
 * The way to a track's mock tests, for the head of its list of lessons.
 * @param {{ track: import('../../core/lessons/tracks.js').Track }} props
 */
export function MockTestRow({ track }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <RuledRow
      onPress={() => navigation.dispatch(StackActions.push('Tests', { level: track }))}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <ClipboardCheck size={20} color={colors.primary} aria-hidden />
      <AppText bold color="primary" style={styles.label}>
        {trackName(track)} mock test
      </AppText>
      <ChevronRight size={20} color={colors.muted} aria-hidden />
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  label: { flex: 1 },
});
