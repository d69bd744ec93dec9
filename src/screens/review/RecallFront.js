import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/japanese/Picture.js';
import { Sentence } from '../../components/japanese/Sentence.js';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';
import { courseOf, exampleOf, meaningOf } from '../../core/review/cardContent.js';
import { withGap } from '../../core/tests/itemQuestions.js';

/** The meaning, and the sentence without its word. @param {import('../../context/review/reviewSlice.js').ShownCard} shown */
export function RecallFront(shown) {
  const { subject } = shown;
  const example = exampleOf(shown);
  const picture = courseOf(shown)?.picture;
  return (
    <>
      {picture && <Picture svg={picture} label="A picture of its meaning" />}
      <AppText variant="title" centered>
        {meaningOf(shown)}
      </AppText>
      {subject?.kind === 'phrase' && (
        <AppText color="muted" centered>
          {subject.phrase.when}
        </AppText>
      )}
      {example?.segments.some(({ marked }) => marked) && (
        <View testID="gap" style={styles.sentence}>
          <Sentence segments={withGap(example.segments)} />
          <AppText variant="small" color="muted" centered>
            {example.translation}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sentence: { alignItems: 'center', gap: SPACE.xs } });
