import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FaceLines } from '../../components/deck/FaceLines.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { cardStatus } from '../../core/deck/cardStatus.js';
import { OFTEN_MISSED } from '../../core/deck/filter.js';

/** @import { Card } from '../../core/review/card.js' */

/**
 * @param {object} props
 * @param {Card} props.card
 * @param {number} props.now
 * @param {boolean} [props.isChosen] Given only while cards are being selected.
 * @param {(card: Card) => void} props.onPress
 * @param {(card: Card) => void} props.onLongPress
 */
function Row({ card, now, isChosen, onPress, onLongPress }) {
  const { colors } = useTheme();
  const { text, isDue } = cardStatus(card, now);
  const Box = isChosen ? SquareCheck : Square;
  const isSelecting = isChosen !== undefined;
  return (
    <Tappable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChosen}
      onPress={() => onPress(card)}
      onLongPress={() => onLongPress(card)}
      style={[styles.row, { borderColor: colors.hairline }]}
    >
      {isSelecting && (
        <Box
          size={24}
          color={isChosen ? colors.primary : colors.outline}
          aria-hidden
          style={styles.box}
        />
      )}
      <FaceLines
        card={card}
        remark={card.lapses >= OFTEN_MISSED ? `Missed ${card.lapses}× · ${text}` : text}
        isUrgent={isDue}
      />
    </Tappable>
  );
}

export const CardRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    borderTopWidth: 1,
  },
  box: { flexShrink: 0 },
});
