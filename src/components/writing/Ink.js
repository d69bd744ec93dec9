import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/** @import { Stroke } from '../../core/writing/geometry.js' */

/** Strokes run from 0 to 1, and are drawn in a box of this width. */
export const BOX = 1000;
export const PEN_WIDTH = 36;

/** @param {Stroke} stroke */
const pathOf = (stroke) =>
  `M${stroke.map(([x, y]) => `${Math.round(x * BOX)} ${Math.round(y * BOX)}`).join('L')}`;

/** A clear sheet over the square, so that what moves is drawn apart from what does not. @param {{ children: React.ReactNode }} props */
export const Layer = ({ children }) => (
  <View aria-hidden style={styles.layer}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${BOX} ${BOX}`}>
      {children}
    </Svg>
  </View>
);

/** @param {{ strokes: Stroke[], color: import('../../context/theme/theme.js').ColorName } & import('react-native-svg').PathProps} props */
export function Ink({ strokes, color, ...rest }) {
  const { colors } = useTheme();
  if (strokes.length === 0) return null;
  return (
    <Path
      d={strokes.map(pathOf).join('')}
      stroke={colors[color]}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
      {...rest}
    />
  );
}

/**
 * The dashed cross, the faint guide, and the strokes so far.
 * @param {{ guide: Stroke[] | null, ink: Stroke[] }} props
 */
function Sheet({ guide, ink }) {
  const { colors } = useTheme();
  return (
    <Layer>
      <Path
        d={`M0 ${BOX / 2}H${BOX}M${BOX / 2} 0V${BOX}`}
        stroke={colors.hairline}
        strokeWidth={5}
        strokeDasharray="16 16"
      />
      {guide && <Ink testID="guide" strokes={guide} color="outline" opacity={0.35} />}
      <Ink strokes={ink} color="text" />
    </Layer>
  );
}

export const CharacterSheet = memo(Sheet);

/** The practice square. @param {{ size: number } & import('react-native').ViewProps} props */
export function Square({ size, ...rest }) {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.outline };
  return <View style={[styles.square, look, { width: size, height: size }]} {...rest} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  square: { borderWidth: 1, userSelect: 'none' },
});
