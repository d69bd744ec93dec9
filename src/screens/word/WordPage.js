import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { otherForms } from '../../core/dictionary/otherForms.js';
import { CourseUsage } from '../../components/dictionary/CourseUsage.js';
import { WordHeading } from '../../components/dictionary/WordHeading.js';
import { ExampleRow } from '../../components/japanese/ExampleRow.js';
import { AppText } from '../../components/ui/AppText.js';
import { Section } from '../../components/ui/Section.js';
import { SenseList } from './SenseList.js';
import { WordKanji } from './WordKanji.js';

/** @import { Example, Word } from '../../core/dictionary/entry.js' */

/** @param {{ title: string, examples: Example[] }} props */
const Examples = ({ title, examples }) =>
  examples.length > 0 && (
    <Section title={title}>
      {examples.map((example, index) => (
        <ExampleRow key={index} example={example} />
      ))}
    </Section>
  );

/** @param {{ word: Word }} props */
function OtherForms({ word }) {
  const forms = otherForms(word);
  if (forms.length === 0) return null;
  return (
    <Section title="Other forms">
      {forms.map(({ text, readings, tags }) => (
        <View key={text} style={styles.form}>
          <AppText variant="inline" style={styles.formText}>
            {readings.length ? `${text}【${readings.join('、')}】` : text}
          </AppText>
          <AppText variant="small" color="muted" style={styles.formText}>
            {tags.map((tag) => word.tagNames[tag] ?? tag).join(', ')}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

/** @param {{ word: Word, kanji: import('../../core/kanji/kanji.js').KanjiSummary[], sense: string | null }} props */
export function WordPage({ word, kanji, sense }) {
  return (
    <>
      <WordHeading word={word} sense={sense} />
      {word.course && sense === null && <CourseUsage course={word.course} />}
      <Section title="Meanings">
        <SenseList senses={word.senses} tagNames={word.tagNames} />
      </Section>
      <WordKanji word={word} kanji={kanji} />
      <Examples title={word.course ? 'More examples' : 'Examples'} examples={word.examples} />
      <OtherForms word={word} />
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  formText: { flexShrink: 1 },
});
