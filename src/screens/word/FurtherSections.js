import { StyleSheet, View } from 'react-native';
import { ConjugationTable } from '../../components/conjugation/ConjugationTable.js';
import { ExampleRow } from '../../components/japanese/ExampleRow.js';
import { KanjiRow } from '../../components/kanji/LinkRow.js';
import { AppText } from '../../components/ui/AppText.js';
import { Section } from '../../components/ui/Section.js';
import { useKanjiIn } from '../../context/kanji/kanjiQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { classedWord } from '../../core/conjugation/table.js';
import { kanjiSpelling } from '../../core/dictionary/entry.js';
import { otherForms } from '../../core/dictionary/otherForms.js';

/** @import { Word } from '../../core/dictionary/entry.js' */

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
            {tags.map((tag) => word.tagNames[tag]).join(', ')}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

/** What follows the meanings. It all waits for the kanji, so that nothing moves for them. @param {{ word: Word }} props */
export function FurtherSections({ word }) {
  const spelling = kanjiSpelling(word);
  const kanji = useKanjiIn(spelling);
  if (!kanji) return null;
  return (
    <>
      {kanji.length > 0 && (
        <Section title={spelling === word.headword ? 'Kanji' : `Kanji, when written ${spelling}`}>
          <View>
            {kanji.map((one) => (
              <KanjiRow key={one.character} kanji={one} />
            ))}
          </View>
        </Section>
      )}
      <ConjugationTable word={classedWord(word, word.course?.pos)} />
      {word.examples.length > 0 && (
        <Section title={word.course ? 'More examples' : 'Examples'}>
          {word.examples.map((example, index) => (
            <ExampleRow key={index} example={example} />
          ))}
        </Section>
      )}
      <OtherForms word={word} />
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  formText: { flexShrink: 1 },
});
