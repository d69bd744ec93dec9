import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { wordFace } from '../../core/subject.js';
import { romanize } from '../../core/text/romanize.js';
import { WordClasses } from '../conjugation/WordClasses.js';
import { FacePanel } from '../japanese/FacePanel.js';
import { Picture } from '../japanese/Picture.js';
import { Badges } from './Badges.js';

/** After a word's main class, these tell a learner little. */
const MINOR_CLASSES = ['adj-no', 'n-suf', 'n-pref'];

/** On a small phone the picture stands beside the facts, so that the example stays in view. */
const SMALL_PICTURE = 44;

/**
 * @param {object} props
 * @param {import('../../core/dictionary/entry.js').Word} props.word
 * @param {string | null} [props.sense] A meaning to lead with in place of the main one.
 * @param {{ face: import('../../core/item.js').Face, course: import('../../core/dictionary/entry.js').CourseDetails | null }} [props.own] What a card
 *   has in the learner's words, and as much of the course as suits that.
 */
export function WordHeading({ word, sense, own }) {
  const { isLow, largeText } = useTheme();
  const face = own?.face ?? wordFace(word);
  const course = own || sense ? own?.course : word.course;
  const isUsualReading = face.reading === word.reading;
  return (
    <FacePanel
      face={{ ...face, meaning: sense ?? face.meaning }}
      romaji={romanize(face.reading, word)}
      spoken={isUsualReading ? word.spoken : face.reading}
      accents={isUsualReading ? word.accents : undefined}
    >
      <View style={[styles.foot, isLow && !largeText && styles.sideBySide]}>
        {course?.picture && (
          <Picture
            svg={course.picture}
            label={`Picture: ${face.meaning}`}
            size={isLow ? SMALL_PICTURE : undefined}
          />
        )}
        <View style={styles.facts}>
          {course && (
            <WordClasses
              codes={course.pos.filter((code, at) => at === 0 || !MINOR_CLASSES.includes(code))}
              tagNames={word.tagNames}
            />
          )}
          <Badges level={word.level} common={word.common} />
        </View>
      </View>
    </FacePanel>
  );
}

const styles = StyleSheet.create({
  foot: { gap: SPACE.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  facts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
