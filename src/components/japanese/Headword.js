import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { SPACE, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';
import { Sentence } from './Sentence.js';

const MAX_SQUARES = 4;
/** It starts at twice the size of other text, and is easier to read on one line. */
const MAX_LONG_SCALE = 1.5;
const LARGE = 1.3;
const SQUARE = TYPE.headword.lineHeight;
/** Noto Sans JP sets its characters this far, in ems, below the middle of the line. */
const FONT_SAG = 0.056;
/** The page's and the panel's padding and border, on both sides. */
const MARGINS = 4 * SPACE.lg + 2;

/** @param {{ count: number, size: number }} props */
function PracticeSquares({ count, size }) {
  const { colors } = useTheme();
  const width = count * size;
  /** @param {number} offset */
  const uprights = (offset) =>
    Array.from({ length: count }, (_, index) => `M${index * size + offset} 0v${size}`).join('');
  return (
    <Svg width={width} height={size} style={StyleSheet.absoluteFill} aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={size - 1}
        stroke={colors.hairline}
        fill="none"
      />
      <Path d={uprights(0.5)} stroke={colors.hairline} />
      <Path
        d={`M0 ${size / 2}h${width}${uprights(size / 2)}`}
        stroke={colors.hairline}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}

/**
 * A word written large: in practice squares, if it is short enough.
 * @param {object} props
 * @param {string} props.text
 * @param {import('../../core/dictionary/entry.js').Segment[]} [props.furigana] The same text, in runs.
 * @param {boolean} [props.isLarge] Where it has a card to itself.
 */
export function Headword({ text, furigana = [], isLarge }) {
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();
  const count = [...text].length;
  const hasFurigana = furigana.some(({ reading }) => reading);
  if (count > MAX_SQUARES) {
    if (hasFurigana) return <Sentence segments={furigana} variant="longHeadword" />;
    return (
      <AppText variant="longHeadword" centered maxScale={MAX_LONG_SCALE} style={styles.long}>
        {text}
      </AppText>
    );
  }

  const size = Math.floor(
    Math.min(SQUARE * Math.max(textScale, isLarge ? LARGE : 1), (width - MARGINS) / count),
  );
  const fontSize = (size * TYPE.headword.fontSize) / SQUARE;
  const squares = (
    <View style={[styles.squares, { width: count * size, height: size }]}>
      <PracticeSquares count={count} size={size} />
      <View
        accessible
        role="img"
        aria-label={text}
        accessibilityLanguage="ja-JP"
        style={[styles.characters, { top: -FONT_SAG * fontSize }]}
      >
        {[...text].map((character, index) => (
          <AppText
            key={index}
            variant="headword"
            centered
            allowFontScaling={false}
            style={{ width: size, fontSize, lineHeight: size }}
          >
            {character}
          </AppText>
        ))}
      </View>
    </View>
  );
  if (!hasFurigana) return squares;
  return (
    <View style={styles.squares}>
      <View style={styles.characters}>
        {furigana.map(({ text: run, reading }, index) => (
          <AppText
            key={index}
            variant="inline"
            color="muted"
            centered
            maxScale={MAX_LONG_SCALE}
            style={{ width: [...run].length * size }}
          >
            {reading}
          </AppText>
        ))}
      </View>
      {squares}
    </View>
  );
}

const styles = StyleSheet.create({
  long: { alignSelf: 'stretch' },
  squares: { alignSelf: 'center' },
  characters: { flexDirection: 'row' },
});
