import { StyleSheet, View } from 'react-native';
import { OnwardRow } from '../../components/kanji/LinkRow.js';
import { AppText } from '../../components/ui/AppText.js';
import { Choice } from '../../components/ui/Choice.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { useExams } from '../../context/exams/examQueries.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { minutesOf, PAPERS, typesOf } from '../../core/exams/blueprints.js';
import { QUESTION_TYPES, SKILLS } from '../../core/exams/questionTypes.js';
import { summaryText, weakestType } from '../../core/exams/result.js';
import { TRACKS } from '../../core/lessons/tracks.js';

/** @param {{ name: string, note?: string, onPress: () => void }} props */
const Row = ({ name, note, onPress }) => (
  <OnwardRow onPress={onPress}>
    <View style={styles.fill}>
      <AppText>{name}</AppText>
      {note && (
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      )}
    </View>
  </OnwardRow>
);

/** @param {import('../../navigations/routes.js').StackProps<'Exams'>} props */
export function ExamsScreen({ navigation, route }) {
  const { targetLevel } = useSettings();
  const level = TRACKS.find((name) => name === route.params?.level) ?? targetLevel;
  const exams = useExams(level);
  const weakest = weakestType(exams?.find(({ finishedAt }) => finishedAt)?.scores ?? []);

  /** @param {number} paper */
  function statusOf(paper) {
    const latest = exams?.find((exam) => exam.paper === paper);
    if (!latest) return `${minutesOf(level)} minutes`;
    return latest.finishedAt ? summaryText(latest) : 'Under way';
  }
  return (
    <Screen title="Exams" onBack={navigation.goBack}>
      <Page>
        <Choice
          label="Level"
          options={TRACKS}
          value={level}
          onChange={(chosen) => navigation.setParams({ level: chosen })}
        />
        <Section title="Full papers">
          <View>
            {PAPERS.map((paper) => (
              <Row
                key={paper}
                name={`Paper ${paper}`}
                note={statusOf(paper)}
                onPress={() => navigation.navigate('Exam', { level, paper })}
              />
            ))}
          </View>
          <AppText variant="small" color="muted">
            These papers are unofficial and model-written, in the form of the real exam. Practice
            never shows you one that you have not sat.
          </AppText>
        </Section>
        {SKILLS.map((skill) => (
          <Section key={skill} title={`Five minutes of ${skill}`}>
            <View>
              {typesOf(level)
                .filter((type) => QUESTION_TYPES[type].skill === skill)
                .map((type) => (
                  <Row
                    key={type}
                    name={QUESTION_TYPES[type].name}
                    note={type === weakest ? 'Your weakest in the last paper' : undefined}
                    onPress={() => navigation.navigate('ExamPractice', { level, type })}
                  />
                ))}
            </View>
          </Section>
        ))}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, paddingVertical: SPACE.sm } });
