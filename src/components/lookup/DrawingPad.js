import Blocks from 'lucide-react-native/icons/blocks';
import Delete from 'lucide-react-native/icons/delete';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCandidates } from '../../context/lookup/useCandidates.js';
import { useContentInfo } from '../../context/store/storeHooks.js';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { MOST_STROKES } from '../../core/lookup/recognise.js';
import { isTap, moved } from '../../core/writing/geometry.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { AppText } from '../ui/AppText.js';
import { IconButton } from '../ui/IconButton.js';
import { Tappable } from '../ui/Tappable.js';
import { CharacterSheet, Square } from '../writing/Ink.js';
import { Pen } from '../writing/Pen.js';
import { ShapeKey } from './ShapeKey.js';

/** @import { Stroke } from '../../core/writing/geometry.js' */

/** The square takes this share of the window's height, which leaves the first answer in view. */
const SIZE = { share: 0.36, least: 160, most: 300 };
/** The labels stand in a box that cannot grow. */
const MAX_LABEL_SCALE = 1.25;

/** A learner taps for the dot of 犬. @param {Stroke} points @returns {Stroke} */
const asStroke = (points) =>
  isTap(points)
    ? [...moved([points[0]], [-0.02, -0.02]), ...moved([points[0]], [0.02, 0.02])]
    : points;

/** @param {{ label: string, icon: import('lucide-react-native').LucideIcon } & React.ComponentProps<typeof Tappable>} props */
function Tool({ label, icon: Icon, ...rest }) {
  const { colors } = useTheme();
  return (
    <Tappable style={styles.tool} {...rest}>
      <Icon size={24} color={colors.primary} aria-hidden />
      <AppText variant="caption" color="primary" maxScale={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** @param {{ strokes: Stroke[], onPick: (character: string) => void }} props */
function Candidates({ strokes, onPick }) {
  const candidates = useCandidates(strokes);
  if (candidates.length === 0) {
    return (
      <AppText variant="small" color="muted" maxScale={MAX_LABEL_SCALE} style={styles.fill}>
        Draw one kanji, in any stroke order.
      </AppText>
    );
  }
  return (
    <ScrollView
      // New candidates start from the likeliest again.
      key={candidates.join('')}
      horizontal
      role="group"
      aria-label="Candidates"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.candidates}
    >
      {candidates.map((character) => (
        <ShapeKey key={character} shape={character} onPress={() => onPick(character)} />
      ))}
    </ScrollView>
  );
}

/**
 * A keyboard for handwriting: a square, and above it the characters that the drawing may be.
 * @param {object} props
 * @param {(character: string) => void} props.onPick
 * @param {() => void} [props.onDelete] Takes back the last character, while there is one.
 * @param {() => void} props.onParts
 */
export function DrawingPad({ onPick, onDelete, onParts }) {
  const [strokes, setStrokes] = useState(/** @type {Stroke[]} */ ([]));
  const { width, height } = useWindowDimensions();
  const room = width - 2 * SPACE.lg - TOUCH_TARGET - SPACE.sm;
  const size = Math.floor(Math.max(SIZE.least, Math.min(height * SIZE.share, room, SIZE.most)));
  const isBlank = strokes.length === 0;
  if (useContentInfo().kind === 'starter')
    return (
      <ScrollView tabIndex={0} style={{ maxHeight: size }}>
        <StarterNotice lacks="Drawing a kanji" />
      </ScrollView>
    );

  /** @param {string} character */
  function pick(character) {
    onPick(character);
    setStrokes([]);
  }
  /** @param {Stroke} points */
  const add = (points) =>
    setStrokes((drawn) => (drawn.length < MOST_STROKES ? [...drawn, asStroke(points)] : drawn));

  return (
    <>
      <View style={styles.strip}>
        <Candidates strokes={strokes} onPick={pick} />
        <IconButton
          label="Delete the last character"
          icon={Delete}
          repeats="delete"
          disabled={!onDelete}
          onPress={onDelete}
        />
      </View>
      <View style={styles.desk}>
        <View style={styles.paper}>
          <Square size={size} accessible role="img" aria-label="Drawing square">
            <CharacterSheet guide={null} ink={strokes} />
            <Pen size={size} onStroke={add} />
          </Square>
        </View>
        <View style={styles.tools}>
          <Tool
            label="Undo"
            icon={Undo2}
            repeats="undo"
            disabled={isBlank}
            onPress={() => setStrokes((drawn) => drawn.slice(0, -1))}
          />
          <Tool label="Clear" icon={Eraser} disabled={isBlank} onPress={() => setStrokes([])} />
          <Tool label="Parts" icon={Blocks} onPress={onParts} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: TOUCH_TARGET },
  candidates: { gap: SPACE.xs },
  desk: { flexDirection: 'row', gap: SPACE.sm },
  paper: { flex: 1, alignItems: 'center' },
  tools: { justifyContent: 'space-between' },
  tool: { alignItems: 'center' },
});
