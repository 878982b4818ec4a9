import type { HostController, Session } from '@remote-mac/client';
import { countUtf8Bytes, MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';
import { spacing } from '@remote-mac/theme';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useClient } from '../../contexts';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { CLIPBOARD_LIMIT_TEXT, formatByteCount, type TransferOutcome } from './clipboard-outcome';
import { TransferCard } from './transfer-card';
import {
  useIncomingText,
  useOutgoingText,
  type IncomingText,
  type OutgoingText,
} from './use-clipboard-transfer';

interface Props {
  controller: HostController;
  session: Session;
  isOpen: boolean;
  onClose(): void;
}

/** Neither clipboard is read until the user taps a button. */
export function ClipboardSheet({ controller, session, isOpen, onClose }: Props) {
  const hostName = useClient().hosts.findHost(controller.hostId)?.nickname ?? 'the desktop';
  const outgoing = useOutgoingText(controller, session, onClose);
  const incoming = useIncomingText(session);
  return (
    <Sheet title="Clipboard" isOpen={isOpen} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <OutgoingCard {...outgoing} />
        <IncomingCard hostName={hostName} {...incoming} />
      </ScrollView>
    </Sheet>
  );
}

function OutgoingCard(outgoing: OutgoingText) {
  const { text, pendingAction, editText, readPhoneClipboard, sendText } = outgoing;
  const byteCount = useMemo(() => countUtf8Bytes(text), [text]);
  const isTooLarge = byteCount > MAX_CLIPBOARD_BYTES;
  const canSend = text !== '' && !isTooLarge;
  const sizeOutcome: TransferOutcome = {
    tone: 'danger',
    message: `Too large to send: ${formatByteCount(byteCount)}, and the limit is ${CLIPBOARD_LIMIT_TEXT}.`,
  };
  return (
    <TransferCard
      title="From this phone"
      sizeText={`${formatByteCount(byteCount)} of ${CLIPBOARD_LIMIT_TEXT}`}
      text={text}
      placeholder="Type or paste the text to send"
      outcome={isTooLarge ? sizeOutcome : outgoing.outcome}
      onChangeText={editText}
    >
      <Button
        label="Send phone text to desktop"
        icon={ArrowUp}
        isBusy={pendingAction === 'send'}
        isDisabled={!canSend || pendingAction === 'sendAndPaste'}
        onPress={() => sendText('send')}
      />
      <View style={styles.buttons}>
        {text === '' ? (
          <Button
            {...SECONDARY_BUTTON}
            label="Paste"
            accessibilityLabel="Paste from this phone’s clipboard"
            icon={ClipboardPaste}
            onPress={readPhoneClipboard}
          />
        ) : (
          <Button {...SECONDARY_BUTTON} label="Clear" icon={X} onPress={() => editText('')} />
        )}
        <Button
          {...SECONDARY_BUTTON}
          label="Send and paste"
          isBusy={pendingAction === 'sendAndPaste'}
          isDisabled={!canSend || pendingAction === 'send'}
          onPress={() => sendText('sendAndPaste')}
        />
      </View>
    </TransferCard>
  );
}

function IncomingCard({ hostName, ...incoming }: IncomingText & { hostName: string }) {
  const { text, outcome, isFetching, fetchText, copyText } = incoming;
  const sizeText = useMemo(() => text && formatByteCount(countUtf8Bytes(text)), [text]);
  return (
    <TransferCard
      title={`From ${hostName}`}
      sizeText={sizeText}
      text={text}
      placeholder="The desktop’s text appears here"
      outcome={outcome}
    >
      <View style={styles.buttons}>
        <Button
          {...SECONDARY_BUTTON}
          label="Get desktop text"
          icon={ArrowDown}
          isBusy={isFetching}
          onPress={fetchText}
        />
        <Button
          {...SECONDARY_BUTTON}
          label="Copy"
          icon={Copy}
          isDisabled={text === ''}
          onPress={copyText}
        />
      </View>
    </TransferCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
});

const SECONDARY_BUTTON = {
  variant: 'tinted',
  size: 'small',
  style: styles.secondaryButton,
} as const;
