import { swipeableStyle } from '../../platform/host';

/** The file's PostScript name, by which Android, iOS and the browser all find it. */
export const JAPANESE_FONT = 'NotoSansJP-Regular';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { sm: 4, md: 8, lg: 12 };
export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 640;
export const SWIPEABLE = swipeableStyle;

/** @typedef {{ fontSize: number, lineHeight: number, bold?: boolean, japanese?: boolean }} TypeStyle */

/** @satisfies {Record<string, TypeStyle>} */
export const TYPE = {
  title: { fontSize: 24, lineHeight: 30, bold: true },
  heading: { fontSize: 18, lineHeight: 24, bold: true },
  lead: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  headword: { fontSize: 56, lineHeight: 78, japanese: true },
  longHeadword: { fontSize: 32, lineHeight: 46, japanese: true },
  listWord: { fontSize: 24, lineHeight: 36, japanese: true },
  sentence: { fontSize: 20, lineHeight: 30, japanese: true },
  inline: { fontSize: 16, lineHeight: 24, japanese: true },
  furigana: { fontSize: 11, lineHeight: 14, japanese: true },
};

export const LIGHT = {
  dark: false,
  colors: {
    background: '#F7F4EC',
    surface: '#FFFDF8',
    sunken: '#EDE8DC',
    text: '#1F2328',
    muted: '#595E66',
    primary: '#24477A',
    onPrimary: '#FFFFFF',
    vermilion: '#B23A22',
    amber: '#7F5600',
    green: '#2C6A45',
    outline: '#827C70',
    hairline: '#DDD6C6',
    scrim: '#000000',
  },
  levels: {
    N5: { fill: '#DDEBD3', text: '#2D5524' },
    N4: { fill: '#D2E9E8', text: '#14555A' },
    N3: { fill: '#DAE2F4', text: '#27447F' },
    N2: { fill: '#E7DCEF', text: '#5A3578' },
    N1: { fill: '#F3D9DE', text: '#862442' },
    JFT: { fill: '#F3E3C3', text: '#684600' },
  },
};

/** @typedef {keyof typeof LIGHT.colors} ColorName */

/** @type {typeof LIGHT} */
export const DARK = {
  dark: true,
  colors: {
    background: '#14171C',
    surface: '#1D2128',
    sunken: '#282D36',
    text: '#ECE8DF',
    muted: '#A7ACB5',
    primary: '#9DBBEA',
    onPrimary: '#10203A',
    vermilion: '#F2927A',
    amber: '#E3BC68',
    green: '#8BCB9F',
    outline: '#7A828F',
    hairline: '#343A45',
    scrim: '#000000',
  },
  levels: {
    N5: { fill: '#26391F', text: '#B5D9A3' },
    N4: { fill: '#173A3D', text: '#97D6D6' },
    N3: { fill: '#233252', text: '#B1C6F2' },
    N2: { fill: '#382A49', text: '#D3B9EA' },
    N1: { fill: '#4A2430', text: '#F2B1C1' },
    JFT: { fill: '#3F3317', text: '#E9CB8B' },
  },
};
