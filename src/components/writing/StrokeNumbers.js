import { Text } from 'react-native-svg';
import { JAPANESE_FONT } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { distance, resample } from '../../core/writing/geometry.js';
import { BOX, Layer } from './Ink.js';

/** @import { Stroke } from '../../core/writing/geometry.js' */

const FONT_SIZE = 56;
/** How far before its stroke's start a number stands, as a share of the square. */
const LEAD = 0.055;
const SAMPLES = 8;

/** @param {Stroke} stroke */
function placeOf(stroke) {
  const [start, next] = resample(stroke, SAMPLES);
  const scale = LEAD / distance(start, next);
  const [x, y] = [0, 1].map((axis) => BOX * (start[axis] - scale * (next[axis] - start[axis])));
  return { x, y: y + FONT_SIZE / 3 };
}

/** Numbers the strokes that are still to come, each where it starts. @param {{ strokes: Stroke[], from: number }} props */
export function StrokeNumbers({ strokes, from }) {
  const { colors } = useTheme();
  return (
    <Layer>
      {strokes.slice(from).map((stroke, at) => (
        <Text
          key={from + at}
          {...placeOf(stroke)}
          textAnchor="middle"
          fontFamily={JAPANESE_FONT}
          fontSize={FONT_SIZE}
          fill={colors.vermilion}
        >
          {from + at + 1}
        </Text>
      ))}
    </Layer>
  );
}
