import sum from 'lodash/sum.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Panel } from '../../components/ui/Panel.js';
import { SPACE } from '../../context/theme/theme.js';
import { BLUEPRINTS } from '../../core/exams/blueprints.js';
import { allowedMs, clockText, openSections, sectionsOf } from '../../core/exams/sitting.js';

/** @typedef {Pick<import('../../core/exams/sitting.js').Exam, 'track' | 'sections'>} Exam */

/** @param {Exam} exam @param {import('../../core/exams/sitting.js').SatSection} section */
function statusOf(exam, section) {
  const { counts, minutes, usedMs, finishedAt, isLeftOut } = section;
  if (isLeftOut) return 'Left out';
  if (finishedAt !== null) return `Done in ${clockText(usedMs)}`;
  if (usedMs > 0) return `Paused, with ${clockText(allowedMs(exam, section) - usedMs)} left`;
  const about = BLUEPRINTS[exam.track].hasOneClock ? 'about ' : '';
  return `${sum(Object.values(counts))} questions, ${about}${minutes} minutes`;
}

/** An exam's sections, and how far each is. @param {{ exam: Exam }} props */
export function SectionList({ exam }) {
  const [next] = openSections(exam);
  return (
    <Panel>
      {sectionsOf(exam).map((section, index) => (
        <View key={section.id} style={styles.row}>
          <AppText bold color={section.id === next?.id ? 'primary' : 'muted'}>
            {index + 1}
          </AppText>
          <View style={styles.fill}>
            <AppText bold={section.id === next?.id}>{section.name}</AppText>
            <AppText variant="small" color="muted">
              {statusOf(exam, section)}
            </AppText>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  fill: { flex: 1 },
});
