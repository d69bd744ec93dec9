import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FaceLines } from '../../components/deck/FaceLines.js';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { TickBox } from '../../components/ui/TickBox.js';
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
  const { text, isDue } = cardStatus(card, now);
  const isSelecting = isChosen !== undefined;
  return (
    <RuledRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChosen}
      onPress={() => onPress(card)}
      onLongPress={() => onLongPress(card)}
      style={styles.row}
    >
      {isSelecting && <TickBox isTicked={isChosen} />}
      <FaceLines
        card={card}
        remark={card.lapses >= OFTEN_MISSED ? `Missed ${card.lapses}× · ${text}` : text}
        isUrgent={isDue}
      />
    </RuledRow>
  );
}

export const CardRow = memo(Row);

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderBottomWidth: 0 },
});
