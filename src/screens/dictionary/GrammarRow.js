import { memo } from 'react';
import { PointRow } from '../../components/grammar/PointRow.js';
import { AppText } from '../../components/ui/AppText.js';
import { AnswerRow } from './AnswerRow.js';

/** @param {{ point: import('../../core/grammar/point.js').PointSummary, onOpen: (id: string) => void }} props */
const Row = ({ point, onOpen }) => (
  <AnswerRow onPress={() => onOpen(point.id)}>
    <AppText variant="caption" color="green" bold>
      Grammar
    </AppText>
    <PointRow point={point} />
  </AnswerRow>
);

export const GrammarRow = memo(Row);
