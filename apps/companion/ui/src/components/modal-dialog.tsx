import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';

import { IconTile } from './icon-tile';
import type { Message } from './message-view';

interface ModalDialogProps extends Message {
  /** Called for Escape. */
  onCancel: () => void;
  children: ReactNode;
}

/** Open while mounted. Focus starts on the title, so that a stray Enter or Space does nothing. */
export function ModalDialog({ icon, tone, title, body, onCancel, children }: ModalDialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const bodyId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector('h2')?.focus();
    return () => dialog?.close();
  }, []);

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} aria-describedby={bodyId} onCancel={onCancel}>
      <div className="message">
        <IconTile icon={icon} tone={tone} size="large" />
        <h2 id={titleId} tabIndex={-1}>
          {title}
        </h2>
        <p id={bodyId}>{body}</p>
      </div>
      {children}
    </dialog>
  );
}
