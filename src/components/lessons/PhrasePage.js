import { StyleSheet } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { ExampleRow } from '../japanese/ExampleRow.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { Section } from '../ui/Section.js';

/**
 * A phrase on its own screen, in a lesson, and on the back of its card.
 * @param {{ phrase: import('../../core/subject.js').Phrase }} props
 */
export const PhrasePage = ({ phrase: { example, when } }) => (
  <>
    <Panel style={styles.panel}>
      <ExampleRow example={example} isLead />
    </Panel>
    <Section title="When">
      <AppText>{when}</AppText>
    </Section>
  </>
);

const styles = StyleSheet.create({ panel: { paddingVertical: SPACE.xl, paddingRight: SPACE.xs } });
