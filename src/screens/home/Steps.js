import { StyleSheet } from 'react-native';
import { Headword } from '../../components/japanese/Headword.js';
import { LessonPreview } from '../../components/lessons/LessonPreview.js';
import { Button } from '../../components/ui/Button.js';
import { Panel } from '../../components/ui/Panel.js';
import { noteStep } from '../../context/plan/planActions.js';
import { useAppDispatch, useQueueCounts } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { nextStep } from '../../core/plan/today.js';
import { faceOf } from './stepFaces.js';
import { StepRow } from './StepRow.js';

/** @import { Step } from '../../core/plan/today.js' */

/** @param {{ words: string[] }} props */
const FirstWords = ({ words: [first, ...others] }) => (
  <>
    <Headword text={first} />
    {others.length > 0 && <LessonPreview words={others} variant="inline" centered />}
  </>
);

/**
 * The day's list. A lesson can be taken out of turn, and the last step can be put off.
 * @param {{ steps: Step[], home: import('../../context/home/readHome.js').Home, onTake: (step: Step) => void }} props
 */
export function Steps({ steps, home, onTake }) {
  const dispatch = useAppDispatch();
  const counts = useQueueCounts();
  const next = nextStep(steps);

  /** @param {Step} step @param {string} [button] */
  function actionOf(step, button) {
    const look = { kind: /** @type {const} */ ('plain'), style: styles.action };
    if (step.name === 'lesson' && button && step !== next) {
      const label = home.lesson?.isStarted ? 'Continue' : 'Start';
      return <Button {...look} label={label} aria-label={button} onPress={() => onTake(step)} />;
    }
    const canWait = step === next && ['skill', 'section'].includes(step.name);
    return (
      canWait && (
        <Button {...look} label="Not today" onPress={() => dispatch(noteStep('skipped'))} />
      )
    );
  }
  return (
    <Panel style={styles.panel}>
      {steps.map((step) => {
        const face = faceOf(step, home, counts);
        // A lesson that was left open is never shown as done.
        const state = step.name === 'lesson' && face.button ? 'todo' : step.state;
        return (
          <StepRow
            key={step.name}
            state={step === next ? 'next' : state}
            face={face}
            action={actionOf(step, face.button)}
          >
            {step === next && step.name === 'lesson' && home.lesson && (
              <FirstWords words={home.lesson.preview} />
            )}
          </StepRow>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.lg },
  action: { paddingHorizontal: 0, paddingVertical: 0 },
});
