import { StyleSheet, TextInput } from 'react-native';
import { JAPANESE_FONT, RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/** Longer than any sentence that is asked. */
const MAX_LENGTH = 200;

/**
 * A line for a typed answer, in romaji or from a Japanese keyboard. Nothing rewrites the text, and
 * the Enter that ends composing is not a submit.
 * @param {{ label: string } & import('react-native').TextInputProps} props
 */
export function AnswerField({ label, style, ...rest }) {
  const { colors, dark, textZoom } = useTheme();
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    fontSize: TYPE.body.fontSize * textZoom,
  };
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      maxLength={MAX_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="done"
      submitBehavior="submit"
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.field, look, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontFamily: JAPANESE_FONT,
    includeFontPadding: false,
  },
});
