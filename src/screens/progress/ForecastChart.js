import chunk from 'lodash/chunk.js';
import sum from 'lodash/sum.js';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { shiftDay } from '../../core/days.js';
import { countOf, shortDate } from '../../core/text/wording.js';

const HEIGHT = 88;
const STUB_HEIGHT = 2;
const DAYS_A_WEEK = 7;
const AXIS_SCALE = 1.4;

/**
 * A bar for each day's reviews, with each week's total below.
 * @param {{ today: string, days: number[] }} props
 */
export function ForecastChart({ today, days }) {
  const { colors } = useTheme();
  const most = Math.max(...days);
  /** @param {number} day */
  const nameOf = (day) => (day === 0 ? 'Today' : shortDate(shiftDay(today, day)));
  const weeks = chunk(days, DAYS_A_WEEK);
  if (most === 0) return <AppText>No reviews fall due in the next {weeks.length} weeks.</AppText>;

  const description = days.flatMap((cards, day) => (cards ? `${nameOf(day)} ${cards}` : []));
  return (
    <>
      <AppText>
        {countOf(sum(days), 'review')} in the next {weeks.length} weeks, and at most{' '}
        {most.toLocaleString('en-US')} on one day.
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`Reviews by day: ${description.join(', ')}`}
        style={styles.weeks}
      >
        {weeks.map((week, number) => (
          <View key={number} style={styles.week}>
            <View style={[styles.bars, { borderColor: colors.outline }]}>
              {week.map((cards, day) => (
                <View
                  key={day}
                  style={[
                    styles.bar,
                    {
                      height: cards && Math.max((HEIGHT * cards) / most, STUB_HEIGHT),
                      backgroundColor: number + day === 0 ? colors.vermilion : colors.primary,
                    },
                  ]}
                />
              ))}
            </View>
            <AppText variant="caption" color="muted" maxScale={AXIS_SCALE}>
              Week {number + 1}
            </AppText>
            <AppText variant="small" bold maxScale={AXIS_SCALE}>
              {sum(week).toLocaleString('en-US')}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', gap: SPACE.sm },
  week: { flex: 1 },
  bars: {
    height: HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.xs / 2,
    marginBottom: SPACE.xs,
    borderBottomWidth: 1,
  },
  bar: { flex: 1, borderTopLeftRadius: 1, borderTopRightRadius: 1 },
});
