import { createPasteMessage, type HostController, type Session } from '@remote-mac/client';
import { useState } from 'react';

import { useServices } from '../../contexts';
import { describeReadFailure, type TransferOutcome } from './clipboard-outcome';

/** The text on its way to the desktop. It survives a failed send and a closed sheet. */
export function useOutgoingText(
  controller: HostController,
  session: Session,
  onPasted: () => void,
) {
  const services = useServices();
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<TransferOutcome | null>(null);
  const [pendingAction, setPendingAction] = useState<'send' | 'sendAndPaste' | null>(null);

  function editText(nextText: string) {
    setText(nextText);
    setOutcome(null);
  }

  async function readPhoneClipboard() {
    const content = await services.clipboard.readContent().catch(() => null);
    if (content?.type === 'text') return editText(content.text);
    if (!content)
      return setOutcome({ tone: 'danger', message: 'Couldn’t read this phone’s clipboard.' });
    const message =
      content.type === 'empty'
        ? 'This phone’s clipboard is empty.'
        : 'This phone’s clipboard holds something other than text.';
    setOutcome({ tone: 'warning', message });
  }

  async function sendText(action: 'send' | 'sendAndPaste') {
    setPendingAction(action);
    setOutcome(null);
    try {
      await session.sendClipboard(text);
      services.playHaptic('success');
      if (action === 'send') {
        setOutcome({ tone: 'success', message: 'Sent to the desktop’s clipboard.' });
      } else {
        session.sendInput(
          createPasteMessage(controller.state.platform, session.state.window.bundleId),
        );
        onPasted();
      }
    } catch {
      services.playHaptic('error');
      setOutcome({
        tone: 'danger',
        message: 'Couldn’t send the text. It’s still here, so try again.',
      });
    } finally {
      setPendingAction(null);
    }
  }

  return { text, outcome, pendingAction, editText, readPhoneClipboard, sendText };
}

/** The desktop's text. It reaches the phone's clipboard only through `copyText`. */
export function useIncomingText(session: Session) {
  const services = useServices();
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<TransferOutcome | null>(null);
  const [isFetching, setIsFetching] = useState(false);

  async function fetchText() {
    setIsFetching(true);
    setOutcome(null);
    setText('');
    try {
      const desktopText = await session.readClipboard();
      setText(desktopText);
      if (desktopText === '')
        setOutcome({ tone: 'warning', message: 'The desktop’s clipboard is empty.' });
    } catch (error) {
      services.playHaptic('error');
      setOutcome(describeReadFailure(error));
    } finally {
      setIsFetching(false);
    }
  }

  async function copyText() {
    try {
      await services.clipboard.writeText(text);
      services.playHaptic('success');
      setOutcome({ tone: 'success', message: 'Copied to this phone’s clipboard.' });
    } catch {
      services.playHaptic('error');
      setOutcome({ tone: 'danger', message: 'Couldn’t copy the text. Try a smaller part.' });
    }
  }

  return { text, outcome, isFetching, fetchText, copyText };
}

export type OutgoingText = ReturnType<typeof useOutgoingText>;
export type IncomingText = ReturnType<typeof useIncomingText>;
