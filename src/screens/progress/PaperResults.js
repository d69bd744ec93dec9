import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';
import { ScoreBar } from '../../components/tests/ScoreBar.js';
import { DoorRow } from '../../components/ui/DoorRow.js';
import { Section } from '../../components/ui/Section.js';
import { useExams } from '../../context/exams/examQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { dayOf } from '../../core/days.js';
import { QUESTION_TYPES } from '../../core/exams/questionTypes.js';
import { totalOf, weakestType } from '../../core/exams/result.js';
import { latestBySection } from '../../core/plan/sectionResults.js';
import { shortDate } from '../../core/text/wording.js';

/**
 * Each section's latest result, with the type to work on.
 * @param {{ track: import('../../core/lessons/tracks.js').Track } & Pick<import('../../navigations/routes.js').StackProps<'Progress'>, 'navigation'>} props
 */
export function PaperResults({ track, navigation }) {
  const sections = latestBySection(track, useExams(track) ?? []);
  return (
    <Section title="Practice papers">
      {sections.map(({ name, paper, finishedAt, scores }) => {
        const type = weakestType(scores);
        return (
          <View key={name} style={styles.section}>
            <ScoreBar name={name} {...totalOf(scores)} />
            {type && (
              <DoorRow
                icon={Target}
                label={`Work on: ${QUESTION_TYPES[type].name}`}
                hint={`Your weakest in paper ${paper}, on ${shortDate(dayOf(finishedAt ?? 0))}.`}
                onPress={() => navigation.navigate('ExamPractice', { level: track, type })}
              />
            )}
          </View>
        );
      })}
      {sections.length === 0 && (
        <DoorRow
          icon={ClipboardCheck}
          label="Sit a paper"
          hint="It shows which sections to work on."
          onPress={() => navigation.navigate('Exams', { level: track })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
