import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/ui/Choice.js';
import { DoorRow } from '../../components/ui/DoorRow.js';
import { DaySquare, MonthCalendar } from '../../components/ui/MonthCalendar.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { SPACE } from '../../context/theme/theme.js';
import { shiftDay, startOfMonth } from '../../core/days.js';
import { trackName } from '../../core/lessons/tracks.js';
import { MOST_DAYS_AHEAD, nextJlptDays } from '../../core/plan/examDays.js';
import { fullDate, shortDate } from '../../core/text/wording.js';

const OTHER = 'Other';

/**
 * The JLPT's next two days, and a calendar for any other. JFT Basic is held all year round.
 * @param {{ track: import('../../core/lessons/tracks.js').Track, today: string, value: string | null, onChange: (day: string) => void }} props
 */
export function ExamDayField({ track, today, value, onChange }) {
  const usual = track === 'JFT' ? [] : nextJlptDays(today);
  const [isOther, setOther] = useState(
    track === 'JFT' || (value !== null && !usual.includes(value)),
  );
  // Left open, the calendar would push what the day costs off a small screen.
  const [isPicking, setPicking] = useState(value === null);
  const [month, setMonth] = useState(startOfMonth(value ?? today));
  const [from, to] = [shiftDay(today, 1), shiftDay(today, MOST_DAYS_AHEAD)];
  const label = `When is your ${trackName(track)} exam?`;

  /** @param {string} choice */
  function choose(choice) {
    setOther(choice === OTHER);
    setPicking(true);
    if (choice !== OTHER) onChange(choice);
    else setMonth(startOfMonth(value ?? today));
  }
  return (
    <View style={styles.field}>
      <SettingRow
        stacked
        label={label}
        hint={usual.length ? 'The JLPT is in July and December.' : undefined}
      >
        {usual.length > 0 && (
          <Choice
            label={label}
            options={[...usual, OTHER]}
            value={isOther ? OTHER : (value ?? '')}
            nameOf={(day) => (day === OTHER ? 'Another day' : shortDate(day))}
            onChange={choose}
          />
        )}
      </SettingRow>
      {isOther && !isPicking && value && (
        <DoorRow
          icon={Calendar}
          label={fullDate(value)}
          hint="Change the day."
          onPress={() => setPicking(true)}
        />
      )}
      {isOther && isPicking && (
        <MonthCalendar
          {...{ month, from, to }}
          onTurn={setMonth}
          renderDay={(day) => (
            <Tappable
              role="radio"
              aria-label={fullDate(day)}
              aria-checked={day === value}
              disabled={day < from || day > to}
              onPress={() => {
                onChange(day);
                setPicking(false);
              }}
            >
              <DaySquare day={day} isFilled={day === value} isToday={day === today} />
            </Tappable>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
