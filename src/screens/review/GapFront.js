import { StyleSheet, View } from 'react-native';
import { Sentence } from '../../components/japanese/Sentence.js';
import { AppText } from '../../components/ui/AppText.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { sentenceFor } from '../../core/grammar/gapCard.js';
import { segmentsOf } from '../../core/grammar/point.js';
import { withGap } from '../../core/tests/itemQuestions.js';
import { romanizeSentence } from '../../core/text/romanizeSentence.js';

/** @param {import('../../core/dictionary/entry.js').Segment[][]} words */
const romajiAroundGap = (words) =>
  romanizeSentence(
    words.map((word) => word.map((segment) => (segment.marked ? { text: '_' } : segment))),
  ).replace(/_[_ ]*_|_/, '____');

/**
 * The front of a grammar card: a sentence with a gap, and what tells which pattern is wanted.
 * @param {{ point: import('../../core/grammar/point.js').Point, reps: number }} props
 */
export function GapFront({ point, reps }) {
  const { showRomaji } = useSettings();
  const { example, cue } = sentenceFor(point, reps);
  return (
    <>
      <View testID="gap" style={styles.sentence}>
        <Sentence segments={withGap(example.segments)} />
        {showRomaji && (
          <AppText variant="small" color="muted" centered>
            {romajiAroundGap(example.words)}
          </AppText>
        )}
      </View>
      <AppText variant="lead" centered>
        {example.translation}
      </AppText>
      <View style={styles.hint}>
        {cue !== '' && <Sentence segments={segmentsOf(cue)} />}
        <AppText color="green" centered style={styles.wraps}>
          {cue ? `→ ${point.meaning}` : point.meaning}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sentence: { alignItems: 'center' },
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    columnGap: SPACE.sm,
  },
  wraps: { flexShrink: 1, paddingBottom: SPACE.xs },
});
