import { StyleSheet, View } from 'react-native';
import { ScoreBar } from '../../components/tests/ScoreBar.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Figures } from '../../components/ui/Figures.js';
import { List } from '../../components/ui/List.js';
import { Message } from '../../components/ui/Message.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { addToDeck } from '../../context/deck/deckActions.js';
import { notify } from '../../context/host/notices.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { useResult } from '../../context/tests/testQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { trackName } from '../../core/lessons/tracks.js';
import {
  addedReport,
  hasPassed,
  leftOutNote,
  passMark,
  percentScored,
} from '../../core/tests/mockTest.js';
import { MistakeRow } from './MistakeRow.js';

/** @typedef {NonNullable<ReturnType<typeof useResult>>} Result */

/** @param {Result} props */
function Scores({ attempt, parts, mistakes }) {
  const { track, score, count } = attempt;
  const isPass = hasPassed(attempt);
  const isWhole = attempt.leftOut.length === 0;
  const verdict = isPass ? 'Passed' : 'Not passed yet';
  return (
    <View style={styles.scores}>
      <Panel>
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          centered
          color={isPass ? 'green' : 'text'}
        >
          {isWhole ? verdict : leftOutNote(attempt)}
        </AppText>
        {!isWhole && (
          <AppText centered>
            No Japanese voice could be played, so this is neither a pass nor a fail.
          </AppText>
        )}
        <Figures
          figures={[
            { label: 'Score', value: `${score}/${count}` },
            { label: 'Percent', value: `${percentScored(attempt)}%` },
            ...(isWhole ? [{ label: 'Pass mark', value: `${passMark(count)}/${count}` }] : []),
          ]}
        />
        <AppText variant="caption" color="muted" centered>
          {track === 'JFT'
            ? 'This is quick practice, and predicts no JFT Basic result. The real exam’s mark is far higher: 200 of 250.'
            : 'This is vocabulary practice, and predicts no JLPT result.'}
        </AppText>
      </Panel>
      <Section title={track === 'JFT' ? 'By section' : 'By type'}>
        {parts.map((part) => (
          <ScoreBar key={part.name} {...part} />
        ))}
      </Section>
      {mistakes.length > 0 && <Section title="Wrong answers">{null}</Section>}
    </View>
  );
}

/** @param {import('../../navigations/routes.js').StackProps<'Result'>} props */
export function TestResultScreen({ navigation, route: { params } }) {
  const dispatch = useAppDispatch();
  const result = useResult(params.id);
  if (!result) {
    return (
      <Screen title="Test result" onBack={navigation.goBack}>
        {result === null && (
          <Page>
            <Message title="There is no such result">
              <Button label="See the mock tests" onPress={() => navigation.popTo('Tests')} />
            </Message>
          </Page>
        )}
      </Screen>
    );
  }

  const { attempt, mistakes } = result;
  const cards = mistakes.flatMap(({ subject }) => subject ?? []);
  async function addWrong() {
    const saved = await dispatch(addToDeck(cards));
    if (saved) notify(addedReport(saved.added, cards.length));
  }
  const footer = mistakes.length ? (
    <>
      {cards.length > 0 && <Button label="Add wrong to flashcards" onPress={addWrong} />}
      <Button
        kind="secondary"
        label="Try these again"
        onPress={() => navigation.navigate('Retry', params)}
      />
    </>
  ) : (
    <Button label="Done" onPress={navigation.goBack} />
  );
  return (
    <Screen title={`${trackName(attempt.track)} result`} onBack={navigation.goBack} footer={footer}>
      <List
        tabIndex={0}
        data={mistakes}
        renderItem={({ item }) => <MistakeRow mistake={item} />}
        ListHeaderComponent={<Scores {...result} />}
        initialNumToRender={2}
        contentContainerStyle={styles.page}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACE.lg, paddingTop: SPACE.xs },
  scores: { gap: SPACE.xl },
});
