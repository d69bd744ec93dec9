import { StyleSheet, View } from 'react-native';
import { useQueueCounts, useSettings } from '../../context/store/storeHooks.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { countOf } from '../../core/text/wording.js';
import { AGAIN, EASY, GOOD, HARD, RELEARN_MINUTES } from '../../core/review/schedule.js';
import { applyGrade, schedulerOf } from '../../core/review/scheduler.js';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';

/** @import { Grade, Schedule } from '../../core/review/schedule.js' */

export const GRADES = /** @type {const} */ ([
  { grade: AGAIN, name: 'Again', color: 'vermilion' },
  { grade: HARD, name: 'Hard', color: 'amber' },
  { grade: GOOD, name: 'Good', color: 'green' },
  { grade: EASY, name: 'Easy', color: 'primary' },
]);

export const GRADE_ROW_HEIGHT = 60;
/** Four across a small phone, "10 min" fits up to here. */
export const MAX_GRADE_SCALE = 1.4;

/**
 * The four grades, each with when it would bring the card back.
 * @param {{ card: Schedule, onGrade: (grade: Grade) => void }} props
 */
export function GradeButtons({ card, onGrade }) {
  const { colors } = useTheme();
  const { now } = useQueueCounts();
  const scheduler = schedulerOf(useSettings());
  return (
    <View style={styles.row}>
      {GRADES.map(({ grade, name, color }) => {
        const days = applyGrade(card, grade, now, scheduler).intervalDays;
        return (
          <Tappable
            key={grade}
            aria-label={`${name}, ${days ? countOf(days, 'day') : countOf(RELEARN_MINUTES, 'minute')}`}
            onPress={() => onGrade(grade)}
            style={[
              styles.button,
              { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <AppText bold centered color={color} maxScale={MAX_GRADE_SCALE}>
              {name}
            </AppText>
            <AppText variant="caption" centered color="muted" maxScale={MAX_GRADE_SCALE}>
              {days ? `${days} d` : `${RELEARN_MINUTES} min`}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1, height: GRADE_ROW_HEIGHT, borderWidth: 1, borderRadius: RADIUS.md },
});
