// What the plan allows for each kind of work. The app times nobody.

/** A card until it is passed, so with its share of second tries. */
export const A_CARD = 10 / 60;
/** One grade, as the day's tally counts them. */
export const A_GRADE = 8.7 / 60;
/** With its round of practice. Long lessons have short pages, so all take much the same. */
export const A_LESSON = 9;
export const A_SKILL = 5;

/** @param {number} minutes */
export const toFiveMinutes = (minutes) => Math.max(5, 5 * Math.round(minutes / 5));
