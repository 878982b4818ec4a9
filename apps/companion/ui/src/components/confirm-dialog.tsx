import { Button } from './button';
import type { Message } from './message-view';
import { ModalDialog } from './modal-dialog';

interface ConfirmDialogProps extends Omit<Message, 'tone'> {
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

/** Confirms a destructive action. `window.confirm` does nothing in a WKWebView. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  onClose,
  ...message
}: ConfirmDialogProps) {
  const handleConfirm = () => {
    onConfirm();
    onClose();
  };
  return (
    <ModalDialog {...message} tone="danger" onCancel={onClose}>
      <div className="button-pair">
        <Button size="large" onClick={onClose}>
          Cancel
        </Button>
        <Button size="large" variant="destructive-primary" onClick={handleConfirm}>
          {confirmLabel}
        </Button>
      </div>
    </ModalDialog>
  );
}
