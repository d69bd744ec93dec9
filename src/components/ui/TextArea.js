import { StyleSheet, TextInput, View } from 'react-native';
import { JAPANESE_FONT, RADIUS, SPACE, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { roomFor, TextLimit } from './TextLimit.js';

/**
 * A box for several lines of text. Longer text scrolls within it. A `limit`, in characters, is stated
 * below the box. Text past it is shown as too long, and is for the caller to refuse.
 * @param {{ label: string, lines: number, limit?: number } & Omit<import('react-native').TextInputProps, 'maxLength'>} props
 */
export function TextArea({ label, lines, limit, ...rest }) {
  const { colors, dark, textZoom, textScale } = useTheme();
  const look = {
    height: lines * TYPE.body.lineHeight * textScale + 2 * SPACE.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    fontSize: TYPE.body.fontSize * textZoom,
  };
  return (
    <View style={styles.field}>
      <TextInput
        maxLength={limit && roomFor(limit)}
        multiline
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        textAlignVertical="top"
        style={[styles.box, look]}
        {...rest}
      />
      {limit !== undefined && <TextLimit text={rest.value ?? ''} limit={limit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: {
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontFamily: JAPANESE_FONT,
    includeFontPadding: false,
  },
});
