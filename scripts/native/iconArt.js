const INDIGO = '#24477A';
const PAPER = '#FFFDF8';
const VERMILION = '#B23A22';
const GUIDE = '#D9B9A6';

// In a square of 100: the dashed cross, and 言 as its first stroke and the rest.
const CROSS = 'M50 50V0M50 50V100M50 50H0M50 50H100';
const FIRST_STROKE = 'M46 12.5L53 19';
const OTHER_STROKES = 'M17 29.5H83M29 43.5H71M29 56.5H71M29 70H71V86H29Z';

/** @param {string} guide @param {string} first @param {string} ink */
const writing = (guide, first, ink) => `
  <g fill="none" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="${CROSS}" stroke="${guide}" stroke-width="1.5" stroke-linecap="butt"
      stroke-dasharray="4 4" stroke-dashoffset="2"/>
    <path d="${FIRST_STROKE}" stroke="${first}"/>
    <path d="${OTHER_STROKES}" stroke="${ink}"/>
  </g>`;

/** @param {string} fill */
const square = (fill) => `<rect width="100" height="100" rx="7" fill="${fill}"/>`;

const IN_COLOUR = square(PAPER) + writing(GUIDE, VERMILION, INDIGO);
// A themed icon is only a shape, so the writing is cut out of the square.
const CUT_OUT = `
  <mask id="cut">${square('white')}${writing('gray', 'black', 'black')}</mask>
  <g mask="url(#cut)">${square('black')}</g>`;

/**
 * @param {string} ground
 * @param {string} art
 * @param {number} side The practice square's share of the picture's width.
 */
function picture(ground, art, side) {
  const margin = 50 * (1 - side);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}
    <g transform="translate(${margin} ${margin}) scale(${side})">${art}</g></svg>`;
}

/** @param {number} radius */
const cover = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${INDIGO}"/>`;

// Launchers may crop to a circle: 80% of a maskable web icon, 61% of an adaptive Android one.
export const ICON_ART = {
  fullBleed: picture(cover(0), IN_COLOUR, 0.68),
  rounded: picture(cover(22), IN_COLOUR, 0.68),
  maskable: picture(cover(0), IN_COLOUR, 0.55),
  foreground: picture('', IN_COLOUR, 0.44),
  monochrome: picture('', CUT_OUT, 0.44),
  notification: picture('', writing('none', 'white', 'white'), 1.08),
};
