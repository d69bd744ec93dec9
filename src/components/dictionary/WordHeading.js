import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { wordFace } from '../../core/subject.js';
import { romanize } from '../../core/text/romanize.js';
import { WordClasses } from '../conjugation/WordClasses.js';
import { FacePanel } from '../japanese/FacePanel.js';
import { Picture } from '../japanese/Picture.js';
import { Badges } from './Badges.js';

/** After a word's main class, these tell a learner little. */
const MINOR_CLASSES = ['adj-no', 'n-suf', 'n-pref'];

/**
 * @param {object} props
 * @param {import('../../core/dictionary/entry.js').Word} props.word
 * @param {string | null} [props.sense] A meaning to lead with in place of the main one.
 * @param {{ face: import('../../core/item.js').Face, course: import('../../core/dictionary/entry.js').CourseDetails | null }} [props.own] What a card
 *   has in the learner's words, and as much of the course as suits that.
 */
export function WordHeading({ word, sense, own }) {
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
      {course?.picture && <Picture svg={course.picture} label={`Picture: ${face.meaning}`} />}
      <View style={styles.facts}>
        {course && (
          <WordClasses
            codes={course.pos.filter((code, at) => at === 0 || !MINOR_CLASSES.includes(code))}
            tagNames={word.tagNames}
          />
        )}
        <Badges level={word.level} common={word.common} />
      </View>
    </FacePanel>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
