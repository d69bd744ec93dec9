import moment from 'moment';

// Jest hands tests a copy of process.env; only the real one moves the time zone.
const { env } = process.getBuiltinModule('node:process');
const usualZone = env.TZ;

afterEach(() => {
  if (usualZone === undefined) delete env.TZ;
  else env.TZ = usualZone;
});

/** Moves the device to a time zone, until the test ends. */
export function travelTo(zone) {
  env.TZ = zone;
}

/** The instant of a wall-clock time, such as '2027-03-01 21:00', in the device's zone. */
export const local = (text) => moment(text, 'YYYY-MM-DD HH:mm').valueOf();
