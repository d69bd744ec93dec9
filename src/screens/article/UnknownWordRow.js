import { memo } from 'react';
import { FaceLines } from '../../components/deck/FaceLines.js';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { TickBox } from '../../components/ui/TickBox.js';

/**
 * @param {object} props
 * @param {import('../../context/news/unknownWords.js').TextEntry} props.word
 * @param {boolean} props.isChosen
 * @param {(id: number) => void} props.onToggle
 */
const Row = ({ word: { id, count, card }, isChosen, onToggle }) => (
  <RuledRow role="checkbox" aria-checked={isChosen} onPress={() => onToggle(id)}>
    <TickBox isTicked={isChosen} />
    <FaceLines card={card} remark={count === 1 ? 'once' : `${count} times`} />
  </RuledRow>
);

export const UnknownWordRow = memo(Row);
