import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { KINDS } from '../../core/kinds.js';

/** @param {number} count */
const figure = (count) => count.toLocaleString('en-US');

/** @param {Awaited<ReturnType<typeof import('../../context/progress/progressReads.js').readTrackProgress>>['kinds'][number]} props */
export function KindProgress({ kind, size, learnt, started, skipped }) {
  const { colors } = useTheme();
  const parts = /** @type {const} */ ([
    { count: learnt, name: 'learnt', color: 'green' },
    { count: started, name: 'started', color: 'primary' },
    { count: skipped, name: 'skipped', color: 'outline' },
  ]).filter(({ count }) => count > 0);
  return (
    <View style={styles.kind}>
      <View style={styles.line}>
        <AppText bold>{KINDS[kind].heading}</AppText>
        <AppText color="muted">
          {figure(learnt + started + skipped)} of {figure(size)}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.hairline }]}>
        {parts.map(({ count, name, color }) => (
          <View
            key={name}
            style={[
              styles.part,
              { width: `${(100 * count) / size}%`, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.length === 0 && (
          <AppText variant="small" color="muted">
            Not started yet
          </AppText>
        )}
        {parts.map(({ count, name, color }) => (
          <AppText key={name} variant="small" color={color === 'outline' ? 'muted' : color}>
            {figure(count)} {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  kind: { gap: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  bar: { flexDirection: 'row', height: SPACE.sm, borderRadius: RADIUS.sm, overflow: 'hidden' },
  // The first day's ten cards must show, in a level of thousands.
  part: { minWidth: SPACE.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
});
