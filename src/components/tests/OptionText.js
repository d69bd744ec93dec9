import { parseMarkup } from '../../core/text/markup.js';
import { Sentence } from '../japanese/Sentence.js';
import { AppText } from '../ui/AppText.js';

/** @param {{ question: import('../../core/tests/question.js').Question, place: number, isTight?: boolean }} props */
export const OptionText = ({ question: { options, optionsIn }, place, isTight }) =>
  optionsIn === 'japanese' ? (
    <Sentence
      segments={parseMarkup(options[place]).flat()}
      variant={isTight ? 'inline' : 'sentence'}
    />
  ) : (
    <AppText variant={isTight ? 'small' : 'body'}>{options[place]}</AppText>
  );
