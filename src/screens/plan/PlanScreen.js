import { useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Stepper } from '../../components/ui/Stepper.js';
import { dropPlan, keepPlan } from '../../context/plan/planActions.js';
import { usePlanning, useStudent } from '../../context/plan/planQueries.js';
import { offerOf } from '../../context/plan/planReads.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { NEW_PER_DAY } from '../../core/settings.js';
import { ExamDayField } from './ExamDayField.js';
import { Offer } from './Offer.js';

const TITLE = 'Exam date';

/** @param {{ planning: Parameters<typeof offerOf>[0], today: string, onLeave: () => void }} props */
function PlanForm({ planning, today, onLeave }) {
  const dispatch = useAppDispatch();
  const { targetLevel, newPerDay: limit } = useSettings();
  const { plan, work } = planning;
  const [examDay, setExamDay] = useState(plan?.examDay ?? null);
  const [chosen, setChosen] = useState(/** @type {number | null} */ (null));

  const dates = examDay
    ? { examDay, madeDay: examDay === plan?.examDay ? plan.madeDay : today }
    : null;
  const atLimit = dates && offerOf(planning, dates, { today, newPerDay: limit });
  const suggested = atLimit && atLimit.share < 1 && atLimit.isPaceAllowed ? atLimit.pace : limit;
  const newPerDay = chosen ?? suggested;
  const isAsSaved = plan && examDay === plan.examDay && newPerDay === limit;
  const offer = dates && {
    ...offerOf(planning, dates, { today, newPerDay }),
    ...(isAsSaved && { minutes: plan.minutes }),
  };

  async function save() {
    if (!dates || !offer) return;
    if (await dispatch(keepPlan({ ...dates, minutes: offer.minutes }, newPerDay))) onLeave();
  }
  async function remove() {
    if (await dispatch(dropPlan())) onLeave();
  }
  const change = `${newPerDay > limit ? 'raise' : 'lower'} my limit to ${newPerDay}`;
  return (
    <Screen
      title={TITLE}
      onBack={onLeave}
      footer={
        <Button
          label={newPerDay === limit ? 'Save the plan' : `Save, and ${change}`}
          disabled={!offer}
          onPress={save}
        />
      }
    >
      <Page>
        <ExamDayField track={targetLevel} today={today} value={examDay} onChange={setExamDay} />
        {offer ? (
          <>
            <SettingRow label="New cards a day" hint={`Your limit is ${limit} now.`}>
              <Stepper
                label="New cards a day"
                value={newPerDay}
                range={NEW_PER_DAY}
                onChange={(step) => setChosen((last) => step(last ?? suggested))}
              />
            </SettingRow>
            <Offer {...{ offer, work, newPerDay }} track={targetLevel} />
          </>
        ) : (
          <AppText color="muted">
            Choose a day to see the pace and the minutes that it takes. For another exam, first
            change your target in Settings.
          </AppText>
        )}
        {plan && <Button kind="plain" label="Remove the date" onPress={remove} />}
      </Page>
    </Screen>
  );
}

/** @param {import('../../navigations/routes.js').StackProps<'Plan'>} props */
export function PlanScreen({ navigation }) {
  const student = useStudent();
  const planning = usePlanning(student);
  if (!planning) return <Screen title={TITLE} onBack={navigation.goBack} />;
  return <PlanForm planning={planning} today={student.today} onLeave={navigation.goBack} />;
}
