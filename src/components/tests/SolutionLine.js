import { View } from 'react-native';
import { Sentence } from '../japanese/Sentence.js';
import { WordLine } from '../reading/WordLine.js';
import { AppText } from '../ui/AppText.js';

/**
 * What a question was about, small enough for a list.
 * @param {{ question: import('../../core/tests/question.js').Question }} props
 */
export function SolutionLine({ question: { prompt, solution = prompt } }) {
  const { word, reading, lines, english, note } = solution;
  return (
    <View>
      {word && <WordLine word={{ headword: word, reading: reading ?? word }} variant="listWord" />}
      {lines?.map((segments, index) => (
        <Sentence key={index} segments={segments} />
      ))}
      {english && <AppText>{english}</AppText>}
      {note && <AppText color="muted">{note}</AppText>}
    </View>
  );
}
