import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ExampleRow } from '../../components/ExampleRow.js';
import {
  GRADE_ROW_HEIGHT,
  GradeButtons,
  GRADES,
  MAX_GRADE_SCALE,
} from '../../components/GradeButtons.js';
import { Headword } from '../../components/Headword.js';
import { Panel } from '../../components/Panel.js';
import { Page, Screen } from '../../components/Screen.js';
import { WordHeading } from '../../components/WordHeading.js';
import { SPACE } from '../../context/theme.js';
import { useKeys } from '../../context/useKeys.js';
import { lookalikeHint } from '../../core/phrases.js';

/** @import { Card, Grade } from '../../core/scheduler.js' */

/** @param {{ card: Card, word: import('../../core/entry.js').Word }} props */
function Front({ card, word }) {
  const hint = lookalikeHint(word);
  return (
    <Panel style={styles.front}>
      <Headword text={word.headword} />
      {hint && (
        <AppText color="muted" centered>
          {hint}
        </AppText>
      )}
      {card.state === 'new' && (
        <AppText variant="small" color="vermilion" bold centered>
          New card
        </AppText>
      )}
    </Panel>
  );
}

/**
 * "Show" stands above where the grades will be, so the second half of a double tap, on either,
 * lands on nothing.
 * @param {object} props
 * @param {Card} props.card
 * @param {import('../../core/entry.js').Word} props.word
 * @param {React.ReactNode} props.action
 * @param {(grade: Grade) => void} props.onGrade
 * @param {() => void} props.onOpenWord
 */
export function Flashcard({ card, word, action, onGrade, onOpenWord }) {
  const [isShown, setShown] = useState(false);
  const example = word.examples.find(({ forStudy }) => forStudy);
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
      <Page>
        {isShown ? (
          <>
            <WordHeading word={word} />
            <View>
              {example && <ExampleRow example={example} />}
              <Button kind="plain" label="Open the word" onPress={onOpenWord} />
            </View>
          </>
        ) : (
          <Front card={card} word={word} />
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  front: { flexGrow: 1, justifyContent: 'center' },
  upper: { minHeight: SPACE.xxxl, justifyContent: 'flex-end' },
  prompt: { height: GRADE_ROW_HEIGHT },
});
