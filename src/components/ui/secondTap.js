/** The usual limit of a double click. */
export const DOUBLE_TAP_MS = 500;
/** How far a thumb drifts between the two taps. */
export const DOUBLE_TAP_DISTANCE = 24;

/** @type {{ x: number, y: number, at: number, control?: string } | null} */
let lastTap = null;

/**
 * Whether this is the second half of a double tap. By then another control is often under the
 * finger, so all controls share one memory.
 * @param {import('react-native').GestureResponderEvent} event
 * @param {string} [control] Names a control on which quick taps all count.
 */
export function isSecondTap({ nativeEvent, timeStamp }, control) {
  // In a browser, Enter on a tab, a radio or a switch comes as a bare key event.
  const { pageX: x = 0, pageY: y = 0, timestamp } = nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place, and means it.
  if (!x && !y) return false;
  const at = timestamp ?? timeStamp;
  const isSecond =
    lastTap !== null &&
    Math.abs(at - lastTap.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_DISTANCE &&
    (control === undefined || control !== lastTap.control);
  if (!isSecond) lastTap = { x, y, at, control };
  return isSecond;
}
