import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { useKanaProgress } from '../../context/kana/kanaQueries.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { inScript, SCRIPTS, scriptName } from '../../core/kana/kanaChart.js';
import { percentOf } from '../../core/text/wording.js';

/** @typedef {import('../../core/kana/kanaChart.js').Script} Script */

/** @param {{ script: Script, onOpen: (script: Script) => void }} props */
function ChartTile({ script, onOpen }) {
  const { colors } = useTheme();
  const lessons = useKanaProgress(script)?.lessons;
  const percent = lessons
    ? percentOf(lessons.filter((lesson) => lesson.percent === 100).length, lessons.length)
    : 0;
  return (
    <Tappable
      aria-label={`${scriptName(script)} chart, ${percent}%`}
      onPress={() => onOpen(script)}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
    >
      <AppText variant="listWord">{inScript('あ', script)}</AppText>
      <View>
        <AppText bold>{scriptName(script)}</AppText>
        <AppText variant="caption" color="muted">
          Chart · {percent}%
        </AppText>
      </View>
    </Tappable>
  );
}

/** @param {{ onOpen: (script: Script) => void }} props */
export function KanaCharts({ onOpen }) {
  return (
    <View style={styles.tiles}>
      {SCRIPTS.map((script) => (
        <View key={script} style={styles.grow}>
          <ChartTile script={script} onOpen={onOpen} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Each tile is as wide as its words need, and the second goes below when the two do not fit.
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  grow: { flexGrow: 1 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
