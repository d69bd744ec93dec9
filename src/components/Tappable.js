import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../context/theme.js';

/**
 * The base of every control: big enough for a thumb, and visibly pressed.
 * @param {Omit<import('react-native').PressableProps, 'style'> & { style?: import('react-native').ViewProps['style'] }} props
 */
export function Tappable({ style, ...rest }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
