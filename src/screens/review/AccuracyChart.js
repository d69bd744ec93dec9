import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { percentCorrect } from '../../core/review/accuracy.js';
import { countOf, shortDate } from '../../core/text/wording.js';
import { AppText } from '../../components/ui/AppText.js';

const HEIGHT = 100;
const GRID_PERCENTS = [100, 50, 0];
const BAR_SHARE = 0.64;
/** A day on which every card was missed shows a stub, which a day without reviews does not. */
const STUB_HEIGHT = 3;
const AXIS_SCALE = 1.4;

/** @param {number} percent */
const heightOf = (percent) => ((HEIGHT - 1) * percent) / 100;

/**
 * A bar for each day's share of cards remembered.
 * @param {{ days: import('../../core/review/accuracy.js').DayCount[] }} props
 */
export function AccuracyChart({ days }) {
  const { colors } = useTheme();
  const total = { reviews: sumBy(days, 'reviews'), correct: sumBy(days, 'correct') };
  const bars = days.flatMap((tally, index) => {
    const percent = percentCorrect(tally);
    return percent === null ? [] : [{ day: tally.day, index, percent }];
  });
  const dayWidth = 100 / days.length;
  const description = bars.map(({ day, percent }) => `${shortDate(day)} ${percent}%`).join(', ');

  /** @param {string} text */
  const axisLabel = (text) => (
    <AppText key={text} variant="caption" color="muted" maxScale={AXIS_SCALE}>
      {text}
    </AppText>
  );
  return (
    <View style={styles.chart}>
      <AppText>
        {total.reviews
          ? `${percentCorrect(total)}% remembered in ${countOf(total.reviews, 'review')}`
          : 'No reviews in these days.'}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`Accuracy by day: ${description || 'none'}`}
        style={styles.plot}
      >
        <View style={styles.percents}>
          {GRID_PERCENTS.map((percent) => axisLabel(`${percent}%`))}
        </View>
        <View style={styles.bars}>
          <Svg width="100%" height={HEIGHT}>
            {GRID_PERCENTS.map((percent) => {
              const y = HEIGHT - 0.5 - heightOf(percent);
              return <Line key={percent} x1="0" x2="100%" y1={y} y2={y} stroke={colors.hairline} />;
            })}
            {bars.map(({ day, index, percent }) => {
              const height = Math.max(heightOf(percent), STUB_HEIGHT);
              return (
                <Rect
                  key={day}
                  x={`${(index + (1 - BAR_SHARE) / 2) * dayWidth}%`}
                  y={HEIGHT - height}
                  width={`${BAR_SHARE * dayWidth}%`}
                  height={height}
                  rx={1}
                  fill={colors.primary}
                />
              );
            })}
          </Svg>
          <View style={styles.dates}>{[shortDate(days[0].day), 'Today'].map(axisLabel)}</View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.lg },
  plot: { flexDirection: 'row', gap: SPACE.sm },
  percents: {
    height: HEIGHT + SPACE.lg,
    marginTop: -SPACE.sm,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bars: { flex: 1, gap: SPACE.xs },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
