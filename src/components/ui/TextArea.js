import { StyleSheet, TextInput } from 'react-native';
import { JAPANESE_FONT, RADIUS, SPACE, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/**
 * A box for several lines of text. Longer text scrolls within it.
 * @param {{ label: string, lines: number } & import('react-native').TextInputProps} props
 */
export function TextArea({ label, lines, ...rest }) {
  const { colors, dark, textZoom, textScale } = useTheme();
  const look = {
    height: lines * TYPE.body.lineHeight * textScale + 2 * SPACE.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    fontSize: TYPE.body.fontSize * textZoom,
  };
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      textAlignVertical="top"
      style={[styles.box, look]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontFamily: JAPANESE_FONT,
    includeFontPadding: false,
  },
});
