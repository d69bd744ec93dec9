import { Children, isValidElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

/** @param {React.ReactNode} children @returns {string} */
const wordsOf = (children) =>
  Children.toArray(children)
    .map((child) =>
      isValidElement(child)
        ? wordsOf(/** @type {React.PropsWithChildren} */ (child.props).children)
        : child,
    )
    .join('');

/**
 * `aria-live` for iOS, which has no live regions: VoiceOver is told of each change, and of an alert
 * when it appears.
 * @param {import('react-native').TextProps} props
 */
export function LiveText(props) {
  const live = props['aria-live'] ?? 'off';
  const words = props['aria-label'] ?? wordsOf(props.children);
  const last = useRef(props.role === 'alert' ? '' : words);
  useEffect(() => {
    if (live !== 'off' && words !== '' && words !== last.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: live === 'polite' });
    }
    last.current = words;
  }, [live, words]);
  return <Text {...props} />;
}
