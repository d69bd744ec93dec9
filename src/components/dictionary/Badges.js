import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';

/**
 * A JLPT level or a track, and the "common" tag, whichever apply.
 * @param {{ level: import('../../core/lessons/tracks.js').Track | null, common?: boolean }} props
 */
export function Badges({ level, common }) {
  const { colors, levels } = useTheme();
  if (!level && !common) return null;
  return (
    <View style={styles.row}>
      {common && (
        <AppText
          variant="caption"
          color="muted"
          style={[styles.badge, { backgroundColor: colors.sunken }]}
        >
          common
        </AppText>
      )}
      {level && (
        <AppText
          variant="caption"
          bold
          style={[styles.badge, { backgroundColor: levels[level].fill, color: levels[level].text }]}
        >
          {level}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs / 2,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
});
