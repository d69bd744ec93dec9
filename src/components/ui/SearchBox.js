import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { JAPANESE_FONT, RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { MAX_QUERY_LENGTH } from '../../core/search/query.js';
import { IconButton } from './IconButton.js';

/** How long after the last letter a search begins. */
export const TYPING_PAUSE_MS = 150;

/** Far past the query limit, so it still shows; it only keeps a huge paste from stalling the box. */
const MAX_TEXT_LENGTH = 10 * MAX_QUERY_LENGTH;

/**
 * Nothing here rewrites or corrects the text: that would break a Japanese keyboard mid-word.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.hint
 * @param {string} props.text
 * @param {(text: string) => void} props.onChange
 * @param {() => void} [props.onFocus]
 * @param {React.ReactNode} [props.action] An icon button at the end of the box.
 * @param {boolean} [props.focusOnClear] False while something other than the keyboard fills the box.
 */
export function SearchBox({ label, hint, text, onChange, onFocus, action, focusOnClear = true }) {
  const { colors, dark, textZoom } = useTheme();
  const input = useRef(/** @type {React.ComponentRef<typeof TextInput> | null} */ (null));
  function clear() {
    onChange('');
    if (focusOnClear) input.current?.focus();
  }
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    fontSize: TYPE.body.fontSize * textZoom,
    paddingRight: action && text !== '' ? 2 * TOUCH_TARGET : TOUCH_TARGET,
  };
  return (
    <View style={styles.box}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={textZoom > 1 ? 'Search' : hint}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, look]}
      />
      <View style={styles.icon}>
        <Search size={20} color={colors.muted} aria-hidden />
      </View>
      <View style={styles.buttons}>
        {text !== '' && (
          <IconButton label="Clear the search" icon={X} color="muted" onPress={clear} />
        )}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', marginHorizontal: SPACE.lg, marginVertical: SPACE.xs },
  input: {
    minHeight: TOUCH_TARGET,
    paddingLeft: TOUCH_TARGET,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontFamily: JAPANESE_FONT,
    includeFontPadding: false,
  },
  icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  buttons: { position: 'absolute', right: 0, flexDirection: 'row' },
});
