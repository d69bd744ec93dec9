import { memo } from 'react';
import { asPrinted, parseExamText, phrasesIn } from '../../core/exams/examText.js';
import { Sentence } from '../japanese/Sentence.js';
import { TappableText } from '../reading/TappableText.js';

/**
 * Japanese as the paper prints it, or once it is answered with a tap on each word.
 * @param {{ markup: string, variant?: 'inline' | 'sentence', isTappable?: boolean }} props
 */
const ExamLines = ({ markup, variant = 'inline', isTappable }) =>
  markup.split('\n').map((line, index) => {
    const segments = parseExamText(line);
    const shown = asPrinted(segments);
    const look = { variant, words: phrasesIn(segments) };
    return isTappable ? (
      <TappableText key={index} segments={segments} shown={shown} {...look} />
    ) : (
      <Sentence key={index} segments={shown} {...look} />
    );
  });

/** Each answer draws its screen again, and a passage has many pieces. */
export const ExamText = memo(ExamLines);
