import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ShapeGrid } from '../../components/lookup/ShapeGrid.js';
import { ShapeKey } from '../../components/lookup/ShapeKey.js';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { countOf } from '../../core/text/wording.js';

/** @import { Holder, Part } from '../../core/lookup/parts.js' */

const CELL = TOUCH_TARGET + SPACE.xs;
/** The chosen parts, two rows of kanji and the top of a third. It is fixed, so that no part moves under the thumb. */
const HEIGHT = TOUCH_TARGET + 2.4 * CELL;
/** So few are looked through sooner than their strokes are counted. */
const FEW = 30;
const MAX_SCALE = 1.25;

/** Each stroke count stands before its kanji. @param {Holder[]} kanji @returns {(string | number)[]} */
const withCounts = (kanji) =>
  kanji.flatMap(({ character, strokeCount }, at) =>
    strokeCount && strokeCount !== kanji[at - 1]?.strokeCount
      ? [strokeCount, character]
      : character,
  );

/** @param {{ count: number }} props */
const StrokeCount = ({ count }) => (
  <View style={styles.count}>
    <AppText variant="caption" color="muted" maxScale={1} centered>
      {countOf(count, 'stroke').replace(' ', '\n')}
    </AppText>
  </View>
);

/** @param {{ part: Part, onPress: () => void }} props */
function ChosenPart({ part: { shape, name }, onPress }) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={`Remove ${shape} ${name}`} onPress={onPress} style={styles.part}>
      <AppText variant="inline" color="primary" maxScale={MAX_SCALE}>
        {shape}
      </AppText>
      <AppText variant="small" color="primary" maxScale={MAX_SCALE}>
        {name}
      </AppText>
      <X size={16} color={colors.primary} aria-hidden />
    </Tappable>
  );
}

/**
 * The chosen parts, and the kanji that hold them all.
 * @param {{ chosen: Part[], kanji: Holder[], onRemove: (part: Part) => void, onPick: (character: string) => void }} props
 */
export function FoundKanji({ chosen, kanji, onRemove, onPick }) {
  const { colors, isShort } = useTheme();
  const frame = [
    isShort ? styles.beside : styles.above,
    { backgroundColor: colors.sunken, borderColor: colors.hairline },
  ];
  if (chosen.length === 0) {
    return (
      <View style={[frame, styles.hint]}>
        <AppText color="muted" maxScale={MAX_SCALE} centered>
          Choose the parts that you can see in the kanji. Those that hold them all come up here.
        </AppText>
      </View>
    );
  }
  return (
    <View style={frame}>
      <View style={styles.heading}>
        <ScrollView horizontal contentContainerStyle={styles.parts}>
          {chosen.map((part) => (
            <ChosenPart key={part.shape} part={part} onPress={() => onRemove(part)} />
          ))}
        </ScrollView>
        <AppText variant="small" color="muted" maxScale={MAX_SCALE} aria-live="polite">
          {countOf(kanji.length, 'kanji', 'kanji')}
        </AppText>
      </View>
      <ShapeGrid
        // Another choice starts from the top again.
        key={chosen.map(({ shape }) => shape).join('')}
        testID="found"
        groups={[
          {
            cells: kanji.length > FEW ? withCounts(kanji) : kanji.map(({ character }) => character),
          },
        ]}
        cellWidth={CELL}
        initialNumToRender={4}
        renderCell={(cell) =>
          typeof cell === 'number' ? (
            <StrokeCount count={cell} />
          ) : (
            <ShapeKey shape={cell} onPress={() => onPick(cell)} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  above: { height: HEIGHT, maxHeight: '35%', borderTopWidth: 1, borderBottomWidth: 1 },
  beside: { width: '45%', borderWidth: 1 },
  hint: { justifyContent: 'center', paddingHorizontal: SPACE.xl, overflow: 'hidden' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  parts: { gap: SPACE.lg },
  part: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  count: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
