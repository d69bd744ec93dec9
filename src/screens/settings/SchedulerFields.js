import { useMemo } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Choice } from '../../components/ui/Choice.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Stepper } from '../../components/ui/Stepper.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { reviewsInAYear } from '../../core/review/fsrs.js';
import { DEFAULT_SETTINGS, RETENTION, SCHEDULERS } from '../../core/settings.js';
import { countOf } from '../../core/text/wording.js';

const NAMES = { sm2: 'Standard', fsrs: 'FSRS' };

function Dial() {
  const dispatch = useAppDispatch();
  const { retention, newPerDay } = useSettings();
  const pace = newPerDay || DEFAULT_SETTINGS.newPerDay;
  const reviews = Math.round(pace * useMemo(() => reviewsInAYear(retention), [retention]));
  return (
    <>
      <SettingRow label="How much to remember">
        <Stepper
          label="How much to remember"
          value={retention}
          range={RETENTION}
          format={(percent) => `${percent}%`}
          onChange={(step) =>
            dispatch(changeSettings((stored) => ({ retention: step(stored.retention) })))
          }
        />
      </SettingRow>
      <AppText variant="small" color="muted" aria-live="polite">
        {`At ${countOf(pace, 'new card')} a day, that costs about ${countOf(reviews, 'review')} a day after a year.`}
      </AppText>
    </>
  );
}

export function SchedulerFields() {
  const dispatch = useAppDispatch();
  const { scheduler } = useSettings();
  return (
    <>
      <SettingRow
        stacked
        label="Scheduler"
        hint="FSRS lets you choose how much to remember, and gives credit for late reviews. Switching moves no card."
      >
        <Choice
          label="Scheduler"
          options={SCHEDULERS}
          nameOf={(name) => NAMES[name]}
          value={scheduler}
          onChange={(name) => dispatch(changeSettings({ scheduler: name }))}
        />
      </SettingRow>
      {scheduler === 'fsrs' && <Dial />}
    </>
  );
}
