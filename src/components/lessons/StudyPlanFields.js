import { TRACKS } from '../../core/lessons/tracks.js';
import { usualMinutes } from '../../core/plan/examPlan.js';
import { NEW_PER_DAY, withTarget } from '../../core/settings.js';
import { Choice } from '../ui/Choice.js';
import { SettingRow } from '../ui/SettingRow.js';
import { Stepper } from '../ui/Stepper.js';

/** @typedef {Pick<import('../../core/settings.js').Settings, 'targetLevel' | 'newPerDay' | 'readsKana' | 'showRomaji'>} StudyPlan */

/**
 * The two choices that first launch asks for and Settings can change.
 * @param {{ plan: StudyPlan, onChange: (change: (plan: StudyPlan) => Partial<StudyPlan>) => void }} props
 */
export function StudyPlanFields({ plan, onChange }) {
  return (
    <>
      <SettingRow
        stacked
        label="Target level"
        hint="N5 is the first JLPT level, N1 the hardest. JFT Basic is for living and working in Japan."
      >
        <Choice
          label="Target level"
          options={TRACKS}
          value={plan.targetLevel}
          onChange={(targetLevel) => onChange((stored) => withTarget(stored, targetLevel))}
        />
      </SettingRow>
      <SettingRow
        label="New cards a day"
        hint={
          plan.newPerDay === 0
            ? 'Reviews only.'
            : `About ${usualMinutes(plan.newPerDay)} minutes a day.`
        }
      >
        <Stepper
          label="New cards a day"
          value={plan.newPerDay}
          range={NEW_PER_DAY}
          onChange={(step) => onChange(({ newPerDay }) => ({ newPerDay: step(newPerDay) }))}
        />
      </SettingRow>
    </>
  );
}
