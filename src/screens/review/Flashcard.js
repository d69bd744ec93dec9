import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { GRADE_ROW_HEIGHT, GradeButtons, GRADES, MAX_GRADE_SCALE } from './GradeButtons.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SPACE } from '../../context/theme/theme.js';
import { useKeys } from '../../context/host/useKeys.js';
import { CardBack } from './CardBack.js';
import { CardFront } from './CardFront.js';

/**
 * The frame of a card. "Show" stands above where the grades will be, so that a quick learner's next
 * tap is never taken for half of a double tap.
 * @param {object} props
 * @param {import('../../core/review/card.js').Card} props.card
 * @param {import('../../core/subject.js').Subject | null} props.subject
 * @param {React.ReactNode} props.action
 * @param {(grade: import('../../core/review/schedule.js').Grade) => void} props.onGrade
 */
export function Flashcard({ card, subject, action, onGrade }) {
  const [isShown, setShown] = useState(false);
  const Side = isShown ? CardBack : CardFront;
  const gradeKeys = GRADES.map(({ grade }) => [grade, () => isShown && onGrade(grade)]);
  useKeys({ ' ': () => setShown(true), ...Object.fromEntries(gradeKeys) });

  const footer = (
    <>
      <View style={styles.upper}>
        {isShown ? (
          <AppText variant="small" color="muted" centered maxScale={MAX_GRADE_SCALE}>
            How well did you remember it?
          </AppText>
        ) : (
          <Button label="Show" onPress={() => setShown(true)} />
        )}
      </View>
      {isShown ? (
        <GradeButtons card={card} onGrade={onGrade} />
      ) : (
        <View style={styles.prompt}>
          <AppText variant="small" color="muted" centered maxScale={MAX_GRADE_SCALE}>
            Recall its reading and meaning first.
          </AppText>
        </View>
      )}
    </>
  );
  return (
    <Screen title="Review" action={action} footer={footer}>
      <Page key={String(isShown)}>
        <Side card={card} subject={subject} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  upper: { minHeight: SPACE.xxxl, justifyContent: 'flex-end' },
  prompt: { height: GRADE_ROW_HEIGHT },
});
