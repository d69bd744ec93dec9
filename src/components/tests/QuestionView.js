import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeys } from '../../context/host/useKeys.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { Page } from '../ui/Screen.js';
import { Tappable } from '../ui/Tappable.js';
import { AnswerMark, markOf } from './AnswerMark.js';
import { OptionText } from './OptionText.js';
import { PromptView } from './PromptView.js';

/** Whether a page has proved too long for its screen, and the props by which it tells. */
function useOverflow() {
  const [overflows, setOverflows] = useState(false);
  const heights = useRef({ screen: Infinity, page: 0 });
  /** @param {Partial<typeof heights.current>} measured */
  function note(measured) {
    const { screen, page } = Object.assign(heights.current, measured);
    if (screen > 0 && page > screen + 1) setOverflows(true);
  }
  /** @type {import('react-native').ScrollViewProps} */
  const measuring = {
    onLayout: ({ nativeEvent }) => note({ screen: nativeEvent.layout.height }),
    onContentSizeChange: (_, page) => note({ page }),
  };
  return { overflows, measuring };
}

/**
 * A prompt above its options, which the keys 1 to 4 also choose. Where they do not all fit, the
 * type is made smaller, unless the learner has asked for large text.
 * @param {object} props
 * @param {import('../../core/tests/question.js').Question} props.question
 * @param {string} [props.lead] A line above the question, such as the name of its section.
 * @param {(place: number) => void} props.onChoose
 * @param {() => void} [props.onSilence] Called if it is only spoken, and could not be heard.
 * @param {import('../../core/tests/question.js').Chosen} [props.chosen] Once given, the answer shows.
 */
export function QuestionView({ question, lead, onChoose, onSilence, chosen }) {
  const { colors, isShort, isLow, largeText } = useTheme();
  const { overflows, measuring } = useOverflow();
  const isTight = overflows && !largeText;
  const { ask, prompt, solution = prompt, options, answer } = question;
  const isOpen = chosen === undefined;
  /** @param {number} place */
  const choose = (place) => isOpen && onChoose(place);
  useKeys(Object.fromEntries(options.map((_, place) => [place + 1, () => choose(place)])));

  const stack = isLow ? styles.lowStack : styles.stack;
  return (
    <Page contentContainerStyle={[styles.page, isLow && styles.lowPage]} {...measuring}>
      {lead && (
        <AppText role="status" variant="small" color="muted" bold centered>
          {lead}
        </AppText>
      )}
      <View style={[styles.body, isLow && styles.lowBody, isShort && styles.sideBySide]}>
        <Panel style={[styles.panel, isLow && styles.lowPanel, isShort && styles.half]}>
          {(isOpen || solution === prompt) && (
            <AppText role="heading" aria-level={2} variant="small" color="muted" centered>
              {ask}
            </AppText>
          )}
          <View testID="prompt" style={stack}>
            <PromptView
              prompt={isOpen ? prompt : solution}
              isTight={isTight}
              onSilence={onSilence}
            />
          </View>
        </Panel>
        <View role="group" aria-label="Options" style={[stack, isShort && styles.half]}>
          {options.map((option, place) => {
            const mark = isOpen ? null : markOf(place, { answer, chosen });
            const borderColor = colors[mark?.color ?? (isOpen ? 'outline' : 'hairline')];
            return (
              <Tappable
                key={option}
                onPress={() => choose(place)}
                style={[
                  styles.option,
                  isTight && styles.tightOption,
                  { backgroundColor: colors.surface, borderColor },
                ]}
              >
                <View style={styles.words}>
                  <OptionText question={question} place={place} isTight={isTight} />
                </View>
                <AnswerMark mark={mark} />
              </Tappable>
            );
          })}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
  body: { flexGrow: 1, gap: SPACE.md },
  sideBySide: { flexDirection: 'row' },
  half: { flexGrow: 1, flexBasis: 0, justifyContent: 'center' },
  panel: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm },
  stack: { gap: SPACE.sm },
  lowPage: { gap: SPACE.xs, paddingTop: 0, paddingBottom: SPACE.sm },
  lowBody: { gap: SPACE.sm },
  lowPanel: { gap: SPACE.xs, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  lowStack: { gap: SPACE.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  tightOption: { paddingLeft: SPACE.sm, paddingRight: SPACE.xs, paddingVertical: 0 },
  words: { flex: 1 },
});
