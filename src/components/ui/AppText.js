import { Children } from 'react';
import { Text } from 'react-native';
import { JAPANESE_FONT, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

const JAPANESE_CHARACTER = /[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef]/;
const SPOKEN_AS_JAPANESE = { lang: 'ja', accessibilityLanguage: 'ja-JP' };

/** @param {React.ReactNode} children */
const quotesJapanese = (children) =>
  Children.toArray(children).some(
    (child) => typeof child === 'string' && JAPANESE_CHARACTER.test(child),
  );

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
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          color: colors[color],
          fontSize: type.fontSize * zoom,
          lineHeight: type.lineHeight * zoom,
        },
        (bold ?? type.bold) && { fontWeight: '600' },
        (type.japanese || quotesJapanese(rest.children)) && {
          fontFamily: JAPANESE_FONT,
          includeFontPadding: false,
        },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...(type.japanese && SPOKEN_AS_JAPANESE)}
      {...rest}
    />
  );
}
