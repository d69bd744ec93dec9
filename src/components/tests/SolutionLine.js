import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { Sentence } from '../japanese/Sentence.js';
import { AppText } from '../ui/AppText.js';

/**
 * What a question was about, small enough for a list.
 * @param {{ question: import('../../core/tests/question.js').Question }} props
 */
export function SolutionLine({ question: { prompt, solution = prompt } }) {
  const { word, reading, lines, english } = solution;
  return (
    <View>
      {word && (
        <View style={styles.word}>
          <AppText variant="listWord">{word}</AppText>
          {reading && (
            <AppText variant="inline" color="muted">
              {reading}
            </AppText>
          )}
        </View>
      )}
      {lines?.map((segments, index) => (
        <Sentence key={index} segments={segments} />
      ))}
      {english && <AppText>{english}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
