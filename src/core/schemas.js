// The shapes that settings and backups both check.
import * as v from 'valibot';

/** @param {{ min: number, max: number }} range */
export const numberWithin = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/** @param {number} min @param {number} max */
export const wholeBetween = (min, max) => v.pipe(numberWithin({ min, max }), v.integer());

export const count = wholeBetween(0, Number.MAX_SAFE_INTEGER);

/** A clock that has lost its time may show any year of four digits. */
export const instant = wholeBetween(Date.UTC(1000, 0), Date.UTC(9999, 0));
