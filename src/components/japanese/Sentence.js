import { Pressable, StyleSheet, Text, View } from 'react-native';
import { TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { overlaps } from '../../core/reading/ranges.js';
import { unbreakableRuns } from '../../core/text/lineBreaks.js';
import { plainText } from '../../core/text/markup.js';
import { AppText } from '../ui/AppText.js';
import { isSecondTap } from '../ui/secondTap.js';

/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { Range } from '../../core/reading/ranges.js' */

const UNDERLINE = 2;

/** A wash of indigo, behind the word or sentence in hand. @param {{ primary: string }} colors */
export const highlightOf = ({ primary }) => `${primary}2E`;

/**
 * The runs that a line may break between, with each piece's place in the text.
 * @param {Segment[]} segments @param {Range[]} [words]
 */
function placedRuns(segments, words) {
  let end = 0;
  return unbreakableRuns(segments, words).map((run) =>
    run.map((piece) => ({ ...piece, start: end, end: (end += piece.text.length) })),
  );
}

/**
 * Japanese text with its furigana, which a screen reader meets as one piece.
 * @param {object} props
 * @param {Segment[]} props.segments
 * @param {'inline' | 'sentence' | 'listWord' | 'longHeadword'} [props.variant]
 * @param {boolean} [props.isSpaced] Every line has room for furigana, whether it has any or not.
 * @param {Range[]} [props.words] Where they are given, a line breaks only between them.
 * @param {Range} [props.highlight]
 * @param {(piece: Range) => void} [props.onPressAt] A keyboard or a screen reader presses it all.
 */
export function Sentence({
  segments,
  variant = 'sentence',
  isSpaced,
  words,
  highlight,
  onPressAt,
}) {
  const { colors, textZoom } = useTheme();
  const sentence = plainText(segments);
  const hasLayers = segments.some(({ reading, marked }) => reading || marked);
  if (!hasLayers && !onPressAt && !words?.length)
    return <AppText variant={variant}>{sentence}</AppText>;

  const spacedLine = (TYPE[variant].lineHeight + TYPE.furigana.lineHeight) * textZoom + UNDERLINE;
  /** @param {Range} piece */
  const pieceProps = ({ start, end }) => ({
    style: highlight &&
      overlaps({ start, end }, highlight) && { backgroundColor: highlightOf(colors) },
    ...(onPressAt && {
      accessibilityRole: /** @type {const} */ ('none'),
      onPress: (/** @type {import('react-native').GestureResponderEvent} */ event) =>
        isSecondTap(event) || onPressAt({ start, end }),
    }),
  });

  /** @param {Segment & Range} piece */
  function drawPiece(piece) {
    const { text, reading, marked, start } = piece;
    const { style, ...press } = pieceProps(piece);
    const isBare = !reading && !marked;
    const letters = (
      <AppText
        key={start}
        variant={variant}
        centered
        style={[style, isBare && styles.bare]}
        {...press}
      >
        {text}
      </AppText>
    );
    if (isBare) return letters;
    return (
      <View key={start} style={[styles.layers, marked && { borderColor: colors.vermilion }]}>
        {reading ? (
          <AppText variant="furigana" color="muted" centered {...press}>
            {reading}
          </AppText>
        ) : null}
        {letters}
      </View>
    );
  }

  const runs = placedRuns(segments, words);
  const drawn =
    hasLayers || words ? (
      runs.map((run) =>
        run.length === 1 && !isSpaced ? (
          drawPiece(run[0])
        ) : (
          <View key={run[0].start} style={[styles.run, isSpaced && { minHeight: spacedLine }]}>
            {run.map(drawPiece)}
          </View>
        ),
      )
    ) : (
      <AppText variant={variant} style={[styles.bare, isSpaced && { lineHeight: spacedLine }]}>
        {runs.flat().map((piece) => (
          <Text key={piece.start} {...pieceProps(piece)}>
            {piece.text}
          </Text>
        ))}
      </AppText>
    );
  const whole = /** @type {const} */ ({
    accessible: true,
    role: 'img',
    'aria-label': sentence,
    accessibilityLanguage: 'ja-JP',
    style: styles.lines,
  });
  if (!onPressAt) return <View {...whole}>{drawn}</View>;
  return (
    <Pressable
      {...whole}
      accessibilityHint="Looks up its words"
      // A press with a place fell between the words. A browser's key press has no nativeEvent.
      onPress={({ nativeEvent }) =>
        nativeEvent?.pageX || onPressAt({ start: 0, end: sentence.length })
      }
    >
      {drawn}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  // A word that is wider than the screen breaks after all.
  run: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    maxWidth: '100%',
  },
  layers: {
    flexShrink: 1,
    maxWidth: '100%',
    borderBottomWidth: UNDERLINE,
    borderColor: 'transparent',
  },
  bare: { flexShrink: 1, maxWidth: '100%', marginBottom: UNDERLINE },
});
