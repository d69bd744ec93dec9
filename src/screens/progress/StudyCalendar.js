import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { DaySquare, MonthCalendar } from '../../components/ui/MonthCalendar.js';
import { useDaysStudied } from '../../context/progress/progressQueries.js';
import { startOfMonth } from '../../core/days.js';
import { countOf, shortDate } from '../../core/text/wording.js';

/** @param {{ today: string }} props */
export function StudyCalendar({ today }) {
  const [month, setMonth] = useState(startOfMonth(today));
  const studied = useDaysStudied(month) ?? [];
  return (
    <View>
      <MonthCalendar
        month={month}
        to={today}
        onTurn={setMonth}
        renderDay={(day) => {
          const isStudied = studied.includes(day);
          return (
            <View
              accessible
              role="img"
              aria-label={`${shortDate(day)}${isStudied ? ', studied' : ''}`}
            >
              <DaySquare day={day} isFilled={isStudied} isToday={day === today} />
            </View>
          );
        }}
      />
      <AppText variant="small" color="muted" centered>
        {countOf(studied.length, 'day')} studied in this month
      </AppText>
    </View>
  );
}
