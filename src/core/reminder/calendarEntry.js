import moment from 'moment';
import { nextReminderAt, REMINDER_TEXT } from './reminderTime.js';

const STAMP = 'YYYYMMDD[T]HHmmss';

/**
 * A daily iCalendar event with an alert. Its start has no zone, and so follows the local clock.
 * @param {string} time As HH:mm. @param {number} now
 */
export function calendarEntry(time, now) {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Kotoba Note//Daily reminder//EN',
    'BEGIN:VEVENT',
    // With one id and a rising number, a calendar can replace the earlier entry.
    'UID:kotoba-note-daily-reminder',
    `SEQUENCE:${Math.floor(now / 60_000)}`,
    `DTSTAMP:${moment.utc(now).format(STAMP)}Z`,
    `DTSTART:${moment(nextReminderAt(time, now)).format(STAMP)}`,
    'DURATION:PT10M',
    'RRULE:FREQ=DAILY',
    'TRANSP:TRANSPARENT',
    `SUMMARY:Kotoba Note: ${REMINDER_TEXT.title}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    'TRIGGER:PT0S',
    `DESCRIPTION:${REMINDER_TEXT.body}`,
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  const bytes = new TextEncoder().encode(`${lines.join('\r\n')}\r\n`);
  return { name: 'kotoba-note-reminder.ics', type: 'text/calendar', bytes };
}
