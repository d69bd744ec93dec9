// Someone who tabbed to a button expects Space to press it. After a click, Space is the shortcut.
let isTabbing = false;
addEventListener('keydown', ({ key }) => (isTabbing ||= key === 'Tab'), true);
addEventListener('pointerdown', () => (isTabbing = false), true);

/**
 * Runs an action when its key is pressed, until the returned function is called.
 * @param {Record<string, () => void>} actions By `KeyboardEvent.key`.
 */
export function listenForKeys(actions) {
  /** @param {KeyboardEvent} event */
  function handle(event) {
    // The digit row counts by position too, as it needs Shift on a French keyboard.
    const action = actions[event.key] ?? actions[event.code.replace(/^Digit/, '')];
    const isOnButton = event.target instanceof HTMLButtonElement;
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.target instanceof HTMLInputElement) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    if (event.key === ' ' && isTabbing && isOnButton) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) action();
  }
  addEventListener('keydown', handle, true);
  return () => removeEventListener('keydown', handle, true);
}
