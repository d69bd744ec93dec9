import { parseMarkup } from '../../core/text/markup.js';
import { Sentence } from '../japanese/Sentence.js';
import { AppText } from '../ui/AppText.js';

/** @param {{ question: import('../../core/tests/question.js').Question, place: number }} props */
export const OptionText = ({ question: { options, optionsIn }, place }) =>
  optionsIn === 'japanese' ? (
    <Sentence segments={parseMarkup(options[place]).flat()} />
  ) : (
    <AppText>{options[place]}</AppText>
  );
