import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The system's setting, or null until the system has answered. */
export function useReducedMotion() {
  const [isReduced, setReduced] = useState(/** @type {boolean | null} */ (null));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return isReduced;
}
