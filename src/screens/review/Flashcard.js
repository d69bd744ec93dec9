import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerField } from '../../components/ui/AnswerField.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { GRADE_ROW_HEIGHT, GradeButtons, GRADES, MAX_GRADE_SCALE } from './GradeButtons.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SPACE } from '../../context/theme/theme.js';
import { useKeys } from '../../context/host/useKeys.js';
import { useAutoSpeech } from '../../context/speech/useAutoSpeech.js';
import { spokenOfCard } from '../../core/review/cardContent.js';
import { AttemptLine } from './AttemptLine.js';
import { CardBack } from './CardBack.js';
import { CardFront, taskOf } from './CardFront.js';
import { typedThingOf, useTypedAttempt } from './useTypedAttempt.js';

/**
 * The frame of a card. "Show" stands above where the grades will be, so that a quick learner's next
 * tap is never taken for half of a double tap.
 * @param {object} props
 * @param {import('../../context/review/reviewSlice.js').ShownCard} props.shown
 * @param {React.ReactNode} props.action
 * @param {(grade: import('../../core/review/schedule.js').Grade) => void} props.onGrade
 * @param {boolean} props.isTyping Whether the last answer was typed, so that the next is ready for it.
 * @param {(isTyping: boolean) => void} props.onTyping
 */
export function Flashcard({ shown, action, onGrade, isTyping, onTyping }) {
  const [isShown, setShown] = useState(false);
  const thing = typedThingOf(shown);
  const { text, setText, attempt, check } = useTypedAttempt(shown);
  useAutoSpeech(isShown ? spokenOfCard(shown) : '');
  async function show() {
    if (isShown) return;
    if (thing) onTyping(text !== '');
    if (!thing || (await check())) setShown(true);
  }
  const gradeKeys = GRADES.map(({ grade }) => [grade, () => isShown && onGrade(grade)]);
  useKeys({ ' ': show, ...Object.fromEntries(gradeKeys) });

  const footer = (
    <>
      <View style={styles.upper}>
        {isShown ? (
          <AppText variant="small" color="muted" centered maxScale={MAX_GRADE_SCALE}>
            How well did you remember it?
          </AppText>
        ) : (
          <View style={styles.row}>
            {thing && (
              <AnswerField
                label="Type it, if you like"
                autoFocus={isTyping}
                value={text}
                onChangeText={setText}
                onSubmitEditing={show}
                style={styles.fill}
              />
            )}
            <Button
              label={text.trim() ? 'Check' : 'Show'}
              onPress={show}
              style={!thing && styles.fill}
            />
          </View>
        )}
      </View>
      {isShown ? (
        <GradeButtons card={shown.card} onGrade={onGrade} />
      ) : (
        <View style={styles.prompt}>
          <AppText
            aria-live="polite"
            variant="small"
            color={attempt ? 'amber' : 'muted'}
            bold={attempt !== null}
            centered
            maxScale={MAX_GRADE_SCALE}
          >
            {attempt
              ? `That is right too, but this card wants another ${thing}. Try again.`
              : taskOf(shown)}
          </AppText>
        </View>
      )}
    </>
  );
  return (
    <Screen title="Review" action={action} footer={footer}>
      {isShown ? (
        <Page>
          {attempt && thing && <AttemptLine {...attempt} thing={thing} />}
          <CardBack {...shown} />
        </Page>
      ) : (
        <CardFront {...shown} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  upper: { minHeight: SPACE.xxxl, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  prompt: { height: GRADE_ROW_HEIGHT },
});
