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
 */
export function WordHeading({ word, sense }) {
  const face = wordFace(word);
  const course = sense ? null : word.course;
  return (
    <FacePanel
      face={{ ...face, meaning: sense ?? face.meaning }}
      romaji={romanize(word.reading, word)}
      spoken={word.spoken}
      accents={word.accents}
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
