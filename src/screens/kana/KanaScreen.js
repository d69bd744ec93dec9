import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KanaDrill } from '../../components/kana/KanaDrill.js';
import { LessonRow } from '../../components/lessons/LessonRow.js';
import { RoundSummary } from '../../components/tests/RoundSummary.js';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Toggle } from '../../components/ui/Toggle.js';
import { useKanaProgress } from '../../context/kana/kanaQueries.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { kanaKeys, SCRIPTS, scriptName } from '../../core/kana/kanaChart.js';
import { lessonsOf } from '../../core/kana/kanaLessons.js';
import { KanaChart } from './KanaChart.js';

/**
 * @import { KanaProgress } from '../../context/kana/kanaReads.js'
 * @import { RoundResult } from '../../core/tests/round.js'
 */

const VIEWS = /** @type {const} */ (['Chart', 'Lessons']);

/** The kana of the finished lessons, or before any is finished, of the first. @param {KanaProgress} progress */
function kanaMet({ script, lessons }) {
  const finished = lessonsOf(script).filter((_, at) => lessons[at].percent === 100);
  const met = finished.length ? finished : lessonsOf(script).slice(0, 1);
  return met.flatMap(({ items }) => items.map(({ key }) => key));
}

/** @param {import('../../navigations/routes.js').StackProps<'Kana'>} props */
export function KanaScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const { readsKana } = useSettings();
  const script = SCRIPTS.find((name) => name === route.params.script) ?? SCRIPTS[0];
  const progress = useKanaProgress(script);
  const [view, setView] = useState(/** @type {(typeof VIEWS)[number]} */ ('Chart'));
  const [isDrilling, setDrilling] = useState(false);
  const [result, setResult] = useState(/** @type {RoundResult | null} */ (null));
  const write = useCallback(
    (/** @type {string} */ target) => navigation.navigate('Writing', { target }),
    [navigation],
  );

  if (result)
    return <RoundSummary title="Kana drill" result={result} onBack={() => setResult(null)} />;
  if (isDrilling && progress) {
    return (
      <KanaDrill
        fresh={[]}
        earlier={readsKana ? kanaKeys(script) : kanaMet(progress)}
        tallies={progress.tallies}
        onBack={() => setDrilling(false)}
        onDone={(drilled) => {
          setResult(drilled);
          setDrilling(false);
        }}
      />
    );
  }
  return (
    <Screen
      title={scriptName(script)}
      onBack={navigation.goBack}
      footer={<Button label="Start a drill" onPress={() => setDrilling(true)} />}
    >
      <Page key={view}>
        <Choice label="View" options={VIEWS} value={view} onChange={setView} />
        {progress && view === 'Chart' && <KanaChart progress={progress} onOpen={write} />}
        {progress && view === 'Lessons' && (
          <>
            <SettingRow label="Kana first" hint="Home offers these lessons before any others.">
              <Toggle
                label="Kana first"
                isOn={!readsKana}
                onChange={(isOn) => dispatch(changeSettings({ readsKana: !isOn }))}
              />
            </SettingRow>
            <View style={styles.lessons}>
              {progress.lessons.map((lesson) => (
                <LessonRow
                  key={lesson.id}
                  lesson={lesson}
                  onOpen={(id) => navigation.navigate('Lesson', { id })}
                />
              ))}
            </View>
          </>
        )}
      </Page>
    </Screen>
  );
}

// The rows bring their own margins.
const styles = StyleSheet.create({ lessons: { marginHorizontal: -SPACE.lg } });
