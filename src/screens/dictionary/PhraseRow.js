import { memo } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { AnswerRow } from './AnswerRow.js';

/**
 * @param {object} props
 * @param {import('../../core/search/phrases.js').PhraseResult} props.phrase
 * @param {boolean} props.showRomaji
 * @param {(id: string) => void} props.onOpen
 */
const Row = ({ phrase: { id, text, reading, romaji, meaning }, showRomaji, onOpen }) => (
  <AnswerRow onPress={() => onOpen(id)}>
    <AppText variant="caption" color="green" bold>
      Phrase
    </AppText>
    <AppText variant="inline">{text}</AppText>
    {(showRomaji || reading !== text) && (
      <AppText variant="small" color="muted">
        {showRomaji ? romaji : reading}
      </AppText>
    )}
    <AppText>{meaning}</AppText>
  </AnswerRow>
);

export const PhraseRow = memo(Row);
