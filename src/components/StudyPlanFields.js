import { LEVELS } from '../core/levels.js';
import { NEW_PER_DAY } from '../core/settings.js';
import { Choice } from './Choice.js';
import { SettingRow } from './SettingRow.js';
import { Stepper } from './Stepper.js';

/** @typedef {Pick<import('../core/settings.js').Settings, 'targetLevel' | 'newPerDay'>} StudyPlan */

/**
 * The two choices that first launch asks for and Settings can change.
 * @param {{ plan: StudyPlan, onChange: (change: Partial<StudyPlan>) => void }} props
 */
export function StudyPlanFields({ plan, onChange }) {
  return (
    <>
      <SettingRow stacked label="Target level" hint="N5 is the first JLPT level, N1 the hardest.">
        <Choice
          label="Target level"
          options={LEVELS}
          value={plan.targetLevel}
          onChange={(targetLevel) => onChange({ targetLevel })}
        />
      </SettingRow>
      <SettingRow
        label="New cards a day"
        hint={plan.newPerDay === 0 ? 'Reviews only.' : '10 is a steady pace.'}
      >
        <Stepper
          label="New cards a day"
          value={plan.newPerDay}
          range={NEW_PER_DAY}
          onChange={(newPerDay) => onChange({ newPerDay })}
        />
      </SettingRow>
    </>
  );
}
