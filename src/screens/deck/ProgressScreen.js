import { StyleSheet, View } from 'react-native';
import { CountedKnownButton } from '../../components/deck/KnownButton.js';
import { Badges } from '../../components/dictionary/Badges.js';
import { AppText } from '../../components/ui/AppText.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { useProgress } from '../../context/deck/deckQueries.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { LEARNT_DAYS } from '../../core/deck/known.js';
import { trackName } from '../../core/lessons/tracks.js';
import { percentOf } from '../../core/text/wording.js';
import { ForecastChart } from './ForecastChart.js';

/** @param {NonNullable<ReturnType<typeof useProgress>>['levels'][number]} props */
function LevelProgress({ level, ...counts }) {
  const { size, unseen, learnt } = counts;
  const percent = percentOf(learnt, size || 1);
  const [all, done, begun] = [size, learnt, size - unseen - learnt].map((count) =>
    count.toLocaleString('en-US'),
  );
  return (
    <View>
      <View style={styles.line}>
        <Badges level={level} />
        <AppText variant="small" color="muted" style={styles.counts}>
          {done} of {all} learnt{begun !== '0' && ` · ${begun} under way`}
        </AppText>
        <AppText bold>{percent}%</AppText>
      </View>
      <ProgressBar label={`${trackName(level)} learnt`} percent={percent} />
      <CountedKnownButton
        scope={level}
        counts={counts}
        label={`I know ${trackName(level)}`}
        style={styles.known}
      />
    </View>
  );
}

/** @param {import('../../navigations/routes.js').StackProps<'Progress'>} props */
export function ProgressScreen({ navigation }) {
  // The day that `due` is for, which a sitting keeps past midnight.
  const { day: today, ways, due } = useQueueCounts();
  const progress = useProgress({ day: today, ways });
  return (
    <Screen title="Progress" onBack={navigation.goBack}>
      {progress && (
        <Page>
          <Section title="Reviews to come">
            {/* Today's figure is Home's, which counts the missed cards too. */}
            <ForecastChart today={today} days={[due, ...progress.forecast.slice(1)]} />
          </Section>
          <Section title="Levels">
            {progress.levels.map((counts) => (
              <LevelProgress key={counts.level} {...counts} />
            ))}
            <AppText variant="small" color="muted">
              A card counts as learnt once its interval reaches {LEARNT_DAYS} days, or you mark it
              as known.
            </AppText>
          </Section>
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  known: { alignSelf: 'flex-end', paddingHorizontal: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginBottom: SPACE.sm },
  counts: { flex: 1 },
});
