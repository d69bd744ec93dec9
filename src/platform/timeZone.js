/** More than the 32 spans of time that Hermes remembers. They end in 2037, the last year that it reads as it is. */
const FAR_DATES = Array.from({ length: 42 }, (_, step) => Date.UTC(2031, 2 * step, 1));

/**
 * Makes dates follow the device's present time zone. Hermes remembers offsets until the process dies,
 * and asks the system only about a date that it has not met. One far-off date would be met from the
 * second call on. So many always hold a new one, and push out what it remembers of today.
 */
export function refreshTimeZone() {
  for (const time of FAR_DATES) new Date(time).getTimezoneOffset();
}
