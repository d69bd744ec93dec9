// Follows LocalTimeOffsetCache in Hermes's DateCache.cpp. Node takes up a new time zone at once.
import { travelTo } from '../localTime.js';

const SPANS_REMEMBERED = 32;
/** A date this near one that is remembered may be answered without asking the system. */
const SPAN_MS = 19 * 86_400_000;
const LOCAL_READS = ['getTimezoneOffset', 'getFullYear', 'getMonth', 'getDate', 'getHours'];

let spies = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/**
 * Makes dates remember their offsets as Hermes does, until the test ends.
 * @returns A function that moves the phone to another zone, and tells JavaScript nothing.
 */
export function rememberOffsets() {
  let remembered = [];
  let unnoticedZone = null;
  function meet(time) {
    const near = remembered.find((other) => Math.abs(other - time) <= SPAN_MS);
    if (near === undefined && unnoticedZone) {
      travelTo(unnoticedZone);
      [remembered, unnoticedZone] = [[], null];
      return;
    }
    remembered = [near ?? time, ...remembered.filter((other) => other !== near)];
    remembered.splice(SPANS_REMEMBERED);
  }
  spies = LOCAL_READS.map((name) => {
    const read = Date.prototype[name];
    return jest.spyOn(Date.prototype, name).mockImplementation(function () {
      const value = read.call(this);
      meet(this.getTime());
      return value;
    });
  });
  meet(Date.now());
  return (zone) => void (unnoticedZone = zone);
}
