import { StyleSheet, View } from 'react-native';
import { useKeys } from '../../context/host/useKeys.js';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AnswerMark, markOf } from '../tests/AnswerMark.js';
import { AppText } from '../ui/AppText.js';
import { Tappable } from '../ui/Tappable.js';
import { ExamText } from './ExamText.js';

/** Their wrong options are not words, so a tap would open something else. */
const MADE_UP = ['reading', 'spelling', 'formation'];
const ORDINALS = ['first', 'second', 'third', 'fourth'];

/** As on an answer sheet. @param {{ place: number, isFilled: boolean }} props */
function Bubble({ place, isFilled }) {
  const { colors } = useTheme();
  const look = isFilled
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.bubble, look]}>
      <AppText variant="small" bold maxScale={1.2} color={isFilled ? 'onPrimary' : 'muted'}>
        {place + 1}
      </AppText>
    </View>
  );
}

/**
 * A question's options, which the keys 1 to 4 also choose. With no `onChoose`, the answer shows.
 * @param {import('../../core/exams/paper.js').PlacedQuestion & { chosen: number | null, onChoose?: (place: number) => void }} props
 */
export function Options({ set, question, chosen, onChoose }) {
  const { colors } = useTheme();
  const { options, spokenOptions, answer } = question;
  useKeys(Object.fromEntries(options.map((_, place) => [place + 1, () => onChoose?.(place)])));

  /** @param {string} markup @param {number} place */
  function drawOption(markup, place) {
    const isChosen = place === chosen;
    const words = (
      <>
        <Bubble place={place} isFilled={isChosen} />
        <View style={styles.words}>
          {spokenOptions && onChoose ? (
            <AppText color="muted">The {ORDINALS[place]} that you hear</AppText>
          ) : (
            <ExamText markup={markup} isTappable={!onChoose && !MADE_UP.includes(set.type)} />
          )}
        </View>
      </>
    );
    const mark = onChoose ? null : markOf(place, { answer, chosen });
    const edge = onChoose ? (isChosen ? 'primary' : 'outline') : (mark?.color ?? 'hairline');
    const style = [styles.option, { backgroundColor: colors.surface, borderColor: colors[edge] }];
    return onChoose ? (
      <Tappable
        key={place}
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChoose(place)}
        style={style}
      >
        {words}
      </Tappable>
    ) : (
      <View key={place} style={style}>
        {words}
        <AnswerMark mark={mark} />
      </View>
    );
  }
  return (
    <View role={onChoose ? 'radiogroup' : 'group'} aria-label="Options" style={styles.options}>
      {options.map(drawOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 1,
    borderRadius: 14,
  },
  words: { flex: 1 },
});
