import { useState } from 'react';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint.js';
import { AppText } from '../../components/ui/AppText.js';
import { Choice } from '../../components/ui/Choice.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { useForecast } from '../../context/deck/deckQueries.js';
import { useTrackProgress } from '../../context/progress/progressQueries.js';
import { useQueueCounts, useSettings } from '../../context/store/storeHooks.js';
import { LEARNT_DAYS } from '../../core/deck/known.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { ForecastChart } from './ForecastChart.js';
import { KindProgress } from './KindProgress.js';
import { PaperResults } from './PaperResults.js';
import { StudyCalendar } from './StudyCalendar.js';

function ReviewsToCome() {
  // The day that `due` is for, which a sitting keeps past midnight.
  const { day, ways, due } = useQueueCounts();
  const forecast = useForecast({ day, ways });
  return (
    forecast && (
      <Section title="Reviews to come">
        {/* Today's figure is Home's, which counts the missed cards too. */}
        <ForecastChart today={day} days={[due, ...forecast.slice(1)]} />
      </Section>
    )
  );
}

/** @param {import('../../navigations/routes.js').StackProps<'Progress'>} props */
export function ProgressScreen({ navigation }) {
  const [track, setTrack] = useState(useSettings().targetLevel);
  const { day } = useQueueCounts();
  const progress = useTrackProgress(track);
  return (
    <Screen title="Progress" onBack={navigation.goBack}>
      {progress && (
        <Page>
          <Choice label="Level" options={TRACKS} value={track} onChange={setTrack} />
          <Section title="The course">
            {progress.kinds.map((counts) => (
              <KindProgress key={counts.kind} {...counts} />
            ))}
            <AppText variant="small" color="muted">
              A card is started at its first review. It is learnt once it can wait {LEARNT_DAYS}{' '}
              days for the next, or you mark it as known.
            </AppText>
          </Section>
          <AfterFirstPaint>
            <PaperResults track={track} navigation={navigation} />
            <Section title="Days studied">
              <StudyCalendar today={day} />
            </Section>
            <ReviewsToCome />
          </AfterFirstPaint>
        </Page>
      )}
    </Screen>
  );
}
