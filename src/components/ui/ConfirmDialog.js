import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

/**
 * Asks before something that cannot be undone.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {string} props.title
 * @param {string} props.text
 * @param {string} props.confirmLabel
 * @param {'danger' | 'primary'} [props.confirmKind]
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose Called after either answer.
 */
export function ConfirmDialog({
  isOpen,
  title,
  text,
  confirmLabel,
  confirmKind = 'danger',
  onConfirm,
  onClose,
}) {
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Dialog
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      answer={<Button kind={confirmKind} label={confirmLabel} onPress={confirm} />}
    >
      <AppText>{text}</AppText>
    </Dialog>
  );
}
