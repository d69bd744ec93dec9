import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { Circle } from 'react-native-svg';
import { useReducedMotion } from '../../context/host/useReducedMotion.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { lengthOf } from '../../core/writing/geometry.js';
import { BOX, Ink, Layer, PEN_WIDTH } from './Ink.js';

const SHORTEST_MS = 300;
const MS_ACROSS_THE_SQUARE = 600;

/**
 * Draws one stroke from a dot at its start. With reduced motion it stands whole for as long. A new
 * `key` plays it again.
 * @param {{ stroke: import('../../core/writing/geometry.js').Stroke, onEnd?: () => void }} props
 */
export function AnimatedStroke({ stroke, onEnd }) {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const [share, setShare] = useState(0);
  const length = lengthOf(stroke);
  const end = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => setShare(value));
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: SHORTEST_MS + MS_ACROSS_THE_SQUARE * length,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: false,
    });
    animation.start(({ finished }) => finished && end());
    return () => animation.stop();
  }, [length]);

  const [[x, y]] = stroke;
  const drawn = (isStill ? 1 : share) * length * BOX;
  return (
    <Layer>
      {isStill !== null && (
        <Ink
          testID="animated-stroke"
          strokes={[stroke]}
          color="vermilion"
          strokeDasharray={[drawn + 1, (length + 1) * BOX]}
        />
      )}
      <Circle cx={x * BOX} cy={y * BOX} r={PEN_WIDTH} fill={colors.vermilion} />
    </Layer>
  );
}
