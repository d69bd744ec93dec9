import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../context/theme/theme.js';
import { isSecondTap } from './secondTap.js';

/**
 * The base of every control: big enough for a thumb, visibly pressed, and deaf to the second half of
 * a double tap. Quick taps all count only on a control that `repeats`, until that name changes.
 * @param {Omit<import('react-native').PressableProps, 'style'> & { style?: import('react-native').ViewProps['style'], repeats?: string }} props
 */
export function Tappable({ style, repeats, onPress, ...rest }) {
  const id = useId();
  return (
    <Pressable
      role="button"
      onPress={(event) => isSecondTap(event, repeats && id + repeats) || onPress?.(event)}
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
