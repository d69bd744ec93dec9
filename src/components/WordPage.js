import { StyleSheet, View } from 'react-native';
import { SPACE } from '../context/theme.js';
import { studySenses } from '../core/entry.js';
import { otherForms } from '../core/otherForms.js';
import { AppText } from './AppText.js';
import { ExampleRow } from './ExampleRow.js';
import { Section } from './Section.js';
import { SenseList } from './SenseList.js';
import { WordHeading } from './WordHeading.js';

/** @import { Example, Word } from '../core/entry.js' */

const SENSES_IN_A_LESSON = 2;
const SENSES_IN_THE_DICTIONARY = 6;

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

/**
 * All about one word. A lesson shows less than the dictionary, and only examples fit for study.
 * @param {{ word: Word, inLesson?: boolean }} props
 */
export function WordPage({ word, inLesson = false }) {
  const leadsWithExample = inLesson || word.courseMeaning !== null;
  const lead = leadsWithExample ? word.examples.find(({ forStudy }) => forStudy) : undefined;
  return (
    <>
      <WordHeading word={word} />
      <Examples title="Example" examples={lead ? [lead] : []} />
      <Section title="Meanings">
        <SenseList
          senses={inLesson ? studySenses(word) : word.senses}
          tagNames={word.tagNames}
          shownAtFirst={inLesson ? SENSES_IN_A_LESSON : SENSES_IN_THE_DICTIONARY}
        />
      </Section>
      {!inLesson && (
        <>
          <Examples
            title={lead ? 'More examples' : 'Examples'}
            examples={word.examples.filter((example) => example !== lead)}
          />
          <OtherForms word={word} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  formText: { flexShrink: 1 },
});
