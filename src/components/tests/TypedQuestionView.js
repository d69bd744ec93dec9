import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readTyped } from '../../context/grammar/typedAnswers.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { grammarItem } from '../../core/grammar/point.js';
import { AnswerField } from '../ui/AnswerField.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Panel } from '../ui/Panel.js';
import { Page } from '../ui/Screen.js';

/** @import { Chosen, Question } from '../../core/tests/question.js' */

/**
 * A prompt whose answer is typed. It is small enough to stay in sight above a keyboard, and the
 * field keeps its focus, so that Enter checks and Enter goes on.
 * @param {object} props
 * @param {Question} props.question
 * @param {Chosen} [props.chosen]
 * @param {(chosen: Chosen) => void} props.onChoose
 * @param {() => void} props.onGoOn
 */
export function TypedQuestionView({ question, chosen, onChoose, onGoOn }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const openItem = useOpenItem();
  const [text, setText] = useState('');
  const { ask, prompt, solution = prompt, typed, answer, point } = question;
  const isOpen = chosen === undefined;
  const { word, reading, note } = isOpen ? prompt : solution;

  async function check() {
    if (!typed || !text.trim()) return;
    const isTyped = await dispatch(readTyped(text, typed.furigana));
    onChoose(typed.answers.some(isTyped) ? answer : null);
  }
  return (
    <Page contentContainerStyle={styles.page}>
      <Panel testID="prompt" style={styles.panel}>
        <AppText variant="listWord" centered color={isOpen ? 'text' : 'green'}>
          {word}
        </AppText>
        {reading && (
          <AppText variant="inline" centered>
            {reading}
          </AppText>
        )}
        <AppText variant="small" color="muted" centered>
          {note}
        </AppText>
      </Panel>
      <AppText role="heading" aria-level={2} variant="heading" centered>
        {ask}
      </AppText>
      <View style={styles.row}>
        <AnswerField
          label="Romaji or Japanese"
          autoFocus
          value={text}
          onChangeText={(next) => isOpen && setText(next)}
          onSubmitEditing={isOpen ? check : onGoOn}
          style={[styles.fill, chosen === null && { color: colors.vermilion }]}
        />
        {isOpen && <Button label="Check" disabled={!text.trim()} onPress={check} />}
      </View>
      {!isOpen && point && (
        <Button kind="plain" label="See the rule" onPress={() => openItem(grammarItem(point))} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
  panel: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
});
