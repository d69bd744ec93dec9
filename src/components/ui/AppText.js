import memoize from 'lodash/memoize.js';
import { Children } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { JAPANESE_FONT, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { LiveText } from './LiveText.js';

const JAPANESE_CHARACTER = /[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef]/;
const SPOKEN_AS_JAPANESE = { lang: 'ja', accessibilityLanguage: 'ja-JP' };

/** @param {React.ReactNode} children */
const quotesJapanese = (children) =>
  Children.toArray(children).some(
    (child) => typeof child === 'string' && JAPANESE_CHARACTER.test(child),
  );

/**
 * Android 7 and 8 draw anything under 700 as regular. From 700, though, Android looks for a bold file
 * of a bundled font, and without one uses the system's, which has Chinese shapes.
 * @param {boolean} [bold] @param {boolean} [inJapaneseFont]
 */
function weightOf(bold, inJapaneseFont) {
  if (Platform.OS !== 'android') return bold ? '600' : null;
  // Stated, since nested text inherits its parent's weight.
  if (inJapaneseFont) return '400';
  return bold ? '700' : null;
}

/**
 * @param {{ variant: keyof typeof TYPE, ink: string, zoom: number, fontWeight: ReturnType<typeof weightOf>,
 *   centered?: boolean, inJapaneseFont: boolean }} look
 */
function createStyle({ variant, ink, zoom, fontWeight, centered, inJapaneseFont }) {
  const type = TYPE[variant];
  return StyleSheet.create({
    text: {
      color: ink,
      fontSize: type.fontSize * zoom,
      lineHeight: type.lineHeight * zoom,
      ...(fontWeight && { fontWeight }),
      ...(inJapaneseFont && { fontFamily: JAPANESE_FONT, includeFontPadding: false }),
      ...(centered && { textAlign: 'center' }),
    },
  }).text;
}

/** A browser takes a style sheet's class much faster than the same style given inline. */
const styleOf = memoize(createStyle, (look) => Object.values(look).join());

/**
 * @typedef {object} AppTextProps
 * @property {keyof typeof TYPE} [variant]
 * @property {import('../../context/theme/theme.js').ColorName} [color]
 * @property {boolean} [bold]
 * @property {boolean} [centered]
 * @property {number} [maxScale] A cap on enlargement, for text whose box cannot grow.
 */

/**
 * All the app's text. Japanese, even inside an English note, gets the font with Japanese shapes.
 * @param {AppTextProps & import('react-native').TextProps} props
 */
export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  maxScale,
  style,
  ...rest
}) {
  const { colors, textZoom } = useTheme();
  /** @type {import('../../context/theme/theme.js').TypeStyle} */
  const type = TYPE[variant];
  const zoom = Math.min(textZoom, maxScale ?? Infinity);
  const inJapaneseFont = type.japanese || quotesJapanese(rest.children);
  const fontWeight = weightOf(bold ?? type.bold, inJapaneseFont);
  const Base = Platform.OS === 'ios' && 'aria-live' in rest ? LiveText : Text;
  return (
    <Base
      maxFontSizeMultiplier={maxScale}
      style={[
        styleOf({ variant, ink: colors[color], zoom, fontWeight, centered, inJapaneseFont }),
        style,
      ]}
      {...(type.japanese && SPOKEN_AS_JAPANESE)}
      {...rest}
    />
  );
}
