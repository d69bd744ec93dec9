import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { kanaLabel } from '../../core/kana/kanaChart.js';
import { KNOWN_AFTER } from '../../core/kana/kanaDrill.js';

const MAX_SCALE = 1.3;

/** @param {{ kana: string, right: number, isWritten: boolean, onOpen: (kana: string) => void }} props */
function KanaCell({ kana, right, isWritten, onOpen }) {
  const { colors } = useTheme();
  const isKnown = right === KNOWN_AFTER;
  const progress = isKnown ? 'known' : `${right} of ${KNOWN_AFTER} right`;
  return (
    <Tappable
      aria-label={`${kana} ${kanaLabel(kana)}, ${progress}${isWritten ? ', written' : ''}`}
      onPress={() => onOpen(kana)}
      style={[styles.cell, { backgroundColor: colors.surface, borderColor: colors.hairline }]}
    >
      <AppText variant="listWord" centered maxScale={MAX_SCALE}>
        {kana}
      </AppText>
      <AppText variant="caption" color="muted" centered maxScale={MAX_SCALE}>
        {kanaLabel(kana)}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.sunken }]}>
        <View
          style={{
            width: `${(100 * right) / KNOWN_AFTER}%`,
            backgroundColor: isKnown ? colors.green : colors.primary,
          }}
        />
      </View>
      {isWritten && <PenLine size={12} color={colors.green} style={styles.pen} aria-hidden />}
    </Tappable>
  );
}

const Cell = memo(KanaCell);

/**
 * @param {object} props
 * @param {import('../../core/kana/kanaChart.js').ChartGroup['rows']} props.rows
 * @param {import('../../context/kana/kanaReads.js').KanaProgress} props.progress
 * @param {(kana: string) => void} props.onOpen
 */
export const KanaGrid = ({ rows, progress: { tallies, written }, onOpen }) => (
  <View style={styles.grid}>
    {rows.map((row) => (
      <View key={row[0]} style={styles.row}>
        {row.map((kana, column) => (
          <View key={column} style={styles.place}>
            {kana && (
              <Cell
                kana={kana}
                right={Math.min(tallies[kana]?.rightInARow ?? 0, KNOWN_AFTER)}
                isWritten={written.includes(kana)}
                onOpen={onOpen}
              />
            )}
          </View>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.xs },
  place: { flex: 1 },
  cell: { flexGrow: 1, paddingBottom: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.sm },
  bar: { position: 'absolute', bottom: 0, width: '100%', height: SPACE.xs, flexDirection: 'row' },
  pen: { position: 'absolute', top: SPACE.xs / 2, right: SPACE.xs / 2 },
});
