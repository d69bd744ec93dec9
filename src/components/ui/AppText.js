import { Children } from 'react';
import { Platform, Text } from 'react-native';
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
 * @returns {import('react-native').TextStyle | null}
 */
function weightOf(bold, inJapaneseFont) {
  if (Platform.OS !== 'android') return bold ? { fontWeight: '600' } : null;
  // Stated, since nested text inherits its parent's weight.
  if (inJapaneseFont) return { fontWeight: '400' };
  return bold ? { fontWeight: '700' } : null;
}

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
  const Base = Platform.OS === 'ios' && 'aria-live' in rest ? LiveText : Text;
  return (
    <Base
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          color: colors[color],
          fontSize: type.fontSize * zoom,
          lineHeight: type.lineHeight * zoom,
        },
        weightOf(bold ?? type.bold, inJapaneseFont),
        inJapaneseFont && { fontFamily: JAPANESE_FONT, includeFontPadding: false },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...(type.japanese && SPOKEN_AS_JAPANESE)}
      {...rest}
    />
  );
}
