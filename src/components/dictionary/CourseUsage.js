import { ExampleRow } from '../japanese/ExampleRow.js';
import { AppText } from '../ui/AppText.js';
import { Section } from '../ui/Section.js';

/**
 * The course's sentence for a word, and its note on usage.
 * @param {{ course: import('../../core/dictionary/entry.js').CourseDetails }} props
 */
export const CourseUsage = ({ course: { example, note } }) => (
  <>
    <Section title="Example">
      <ExampleRow example={example} />
    </Section>
    {note !== null && (
      <Section title="Usage">
        <AppText>{note}</AppText>
      </Section>
    )}
  </>
);
