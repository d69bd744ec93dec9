import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { daysBetween, shiftDay, startOfMonth, weekdayOf } from '../../core/days.js';
import { monthName } from '../../core/text/wording.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const SQUARE = 36;
/** Seven numbers stand side by side on a small phone. */
const MAX_SCALE = 1.3;

/** Null stands for a day of another month. @param {string} month */
function weeksOf(month) {
  const [before, length] = [weekdayOf(month), daysBetween(month, startOfMonth(month, 1))];
  const places = range(-before, 7 * Math.ceil((before + length) / 7) - before);
  return chunk(
    places.map((at) => (at >= 0 && at < length ? shiftDay(month, at) : null)),
    7,
  );
}

/** A day's number. @param {{ day: string, isFilled: boolean, isToday: boolean }} props */
export function DaySquare({ day, isFilled, isToday }) {
  const { colors } = useTheme();
  const look = {
    backgroundColor: isFilled ? colors.primary : undefined,
    borderColor: isToday ? colors.vermilion : 'transparent',
  };
  return (
    <View style={[styles.square, look]}>
      <AppText
        variant="small"
        color={isFilled ? 'onPrimary' : 'text'}
        bold={isFilled}
        maxScale={MAX_SCALE}
      >
        {Number(day.slice(-2))}
      </AppText>
    </View>
  );
}

/**
 * One month from Monday to Sunday, with arrows to its neighbours.
 * @param {object} props
 * @param {string} props.month Its first day.
 * @param {string} [props.from] The earliest day that can be turned to.
 * @param {string} props.to The latest.
 * @param {(month: string) => void} props.onTurn
 * @param {(day: string) => React.ReactNode} props.renderDay
 */
export function MonthCalendar({ month, from = '', to, onTurn, renderDay }) {
  const [last, next] = [startOfMonth(month, -1), startOfMonth(month, 1)];
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          repeats="month"
          disabled={month <= from}
          onPress={() => onTurn(last)}
        />
        <AppText bold centered aria-live="polite" maxScale={MAX_SCALE} style={styles.name}>
          {monthName(month)}
        </AppText>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          repeats="month"
          disabled={next > to}
          onPress={() => onTurn(next)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((letter, at) => (
          <AppText
            key={at}
            variant="caption"
            color="muted"
            centered
            maxScale={MAX_SCALE}
            style={styles.name}
          >
            {letter}
          </AppText>
        ))}
      </View>
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.row}>
          {week.map((day, at) => (
            <View key={at} style={styles.cell}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need a little of the page's margins.
  calendar: { marginHorizontal: -SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  cell: { flex: 1, alignItems: 'center' },
  square: {
    width: SQUARE,
    height: SQUARE,
    margin: SPACE.xs / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.sm,
  },
});
