import sumBy from 'lodash/sumBy.js';
import { View } from 'react-native';
import { ScoreBar } from '../../components/tests/ScoreBar.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Figures } from '../../components/ui/Figures.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { useExamResult } from '../../context/exams/examQueries.js';
import { BLUEPRINTS, paperTitle } from '../../core/exams/blueprints.js';
import { QUESTION_TYPES } from '../../core/exams/questionTypes.js';
import { scoresBySection, totalOf, weakestType } from '../../core/exams/result.js';
import { MINUTE_MS, questionsSat, sectionsOf } from '../../core/exams/sitting.js';
import { percentOf } from '../../core/text/wording.js';
import { AddMissedButton } from './AddMissedButton.js';
import { Missing } from './Missing.js';
import { SectionList } from './SectionList.js';

/** @typedef {NonNullable<ReturnType<typeof useExamResult>>} Result */

/** @param {Result} props */
function Total({ exam, scores }) {
  const { passMark, outOf } = BLUEPRINTS[exam.track];
  const { score, count } = totalOf(scores);
  const sections = sectionsOf(exam);
  return (
    <Panel>
      <Figures
        figures={[
          { label: 'Right', value: `${score}/${count}` },
          { label: 'Percent', value: `${percentOf(score, count)}%` },
          { label: 'Minutes used', value: Math.ceil(sumBy(sections, 'usedMs') / MINUTE_MS) },
        ]}
      />
      {sections.some(({ isLeftOut }) => isLeftOut) && (
        <AppText bold>Listening was left out, since no Japanese voice could be played.</AppText>
      )}
      <AppText variant="small" color="muted">
        The real exam’s pass mark is {passMark} of {outOf}. Its scores are scaled, so no raw score
        converts to them, and this unofficial paper promises no result.
      </AppText>
    </Panel>
  );
}

/** @param {Result} props */
const BySection = ({ exam, scores }) => (
  <Section title="By section">
    {scoresBySection(exam.track, scores).map(({ least, outOf, ...section }) => (
      <View key={section.name}>
        {section.count ? (
          <ScoreBar {...section} />
        ) : (
          <AppText variant="small">{section.name}: left out</AppText>
        )}
        {least && (
          <AppText variant="caption" color="muted">
            The real exam’s least score is {least} of {outOf}, scaled.
          </AppText>
        )}
      </View>
    ))}
  </Section>
);

/** @param {import('../../navigations/routes.js').StackProps<'ExamResult'>} props */
export function ExamResultScreen({ navigation, route: { params } }) {
  const result = useExamResult(params.id);
  if (!result) {
    return (
      <Missing
        title="Exam result"
        onBack={navigation.goBack}
        lacks={result === null ? 'address' : undefined}
      />
    );
  }
  const { exam, scores, sets } = result;
  const missed = questionsSat(sets ?? [], exam).filter(
    ({ question }) => !exam.marks[question.id]?.isRight,
  );
  const weakest = weakestType(scores);
  return (
    <Screen
      title={paperTitle(exam)}
      onBack={navigation.goBack}
      footer={
        <Button
          label="Go through the questions"
          onPress={() => navigation.navigate('ExamReview', params)}
        />
      }
    >
      <Page>
        <Total {...result} />
        <BySection {...result} />
        {weakest && (
          <Section title="What to do next">
            <Button
              kind="secondary"
              label={`Practise: ${QUESTION_TYPES[weakest].name}`}
              onPress={() =>
                navigation.navigate('ExamPractice', { level: exam.track, type: weakest })
              }
            />
            <AddMissedButton missed={missed} />
          </Section>
        )}
        <Section title="By type">
          {scores.map(({ type, ...score }) => (
            <ScoreBar key={type} name={QUESTION_TYPES[type].name} {...score} />
          ))}
        </Section>
        <Section title="Time taken">
          <SectionList exam={exam} />
        </Section>
      </Page>
    </Screen>
  );
}
