import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerField } from '../../components/ui/AnswerField.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { GRADE_ROW_HEIGHT, GradeButtons, GRADES, MAX_GRADE_SCALE } from './GradeButtons.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SPACE } from '../../context/theme/theme.js';
import { useKeys } from '../../context/host/useKeys.js';
import { AttemptLine } from './AttemptLine.js';
import { CardBack } from './CardBack.js';
import { CardFront } from './CardFront.js';
import { useGapAttempt } from './useGapAttempt.js';

/**
 * The frame of a card. "Show" stands above where the grades will be, so that a quick learner's next
 * tap is never taken for half of a double tap.
 * @param {object} props
 * @param {import('../../core/review/card.js').Card} props.card
 * @param {import('../../core/subject.js').Subject | null} props.subject
 * @param {React.ReactNode} props.action
 * @param {(grade: import('../../core/review/schedule.js').Grade) => void} props.onGrade
 * @param {boolean} props.isTyping Whether the last gap was typed, so that the next is ready for it.
 * @param {(isTyping: boolean) => void} props.onTyping
 */
export function Flashcard({ card, subject, action, onGrade, isTyping, onTyping }) {
  const [isShown, setShown] = useState(false);
  const Side = isShown ? CardBack : CardFront;
  const hasGap = subject?.kind === 'grammar';
  const { text, setText, attempt, check } = useGapAttempt({ card, subject });
  async function show() {
    if (isShown) return;
    if (hasGap) onTyping(text !== '');
    if (!hasGap || (await check())) setShown(true);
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
            {hasGap && (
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
              style={!hasGap && styles.fill}
            />
          </View>
        )}
      </View>
      {isShown ? (
        <GradeButtons card={card} onGrade={onGrade} />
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
              ? 'That is right too, but this card wants another pattern. Try again.'
              : `Recall ${hasGap ? 'what fills the gap' : 'its reading and meaning'} first.`}
          </AppText>
        </View>
      )}
    </>
  );
  return (
    <Screen title="Review" action={action} footer={footer}>
      <Page key={String(isShown)}>
        {isShown && attempt && <AttemptLine {...attempt} />}
        <Side card={card} subject={subject} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  upper: { minHeight: SPACE.xxxl, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  prompt: { height: GRADE_ROW_HEIGHT },
});
