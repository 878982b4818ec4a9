import { radii, spacing } from '@remote-mac/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { ThemedTextInput } from '../../ui/text-field';
import { useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import type { TransferOutcome } from './clipboard-outcome';

/** A native text view lays out all of its text on the UI thread, which takes seconds for 1 MB. */
const MAX_EDITABLE_LENGTH = 10_000;
const PREVIEW_LENGTH = 300;

interface Props extends PropsWithChildren {
  title: string;
  sizeText: string;
  text: string;
  placeholder: string;
  outcome: TransferOutcome | null;
  /** Without it, the text is read-only. */
  onChangeText?: (text: string) => void;
}

/** One direction of the clipboard: its text, the result of the last action, and its buttons. */
export function TransferCard(props: Props) {
  const { title, sizeText, text, placeholder, outcome, onChangeText, children } = props;
  const colors = useColors();
  const boxStyle = [styles.box, { backgroundColor: colors.fill }];
  useAnnouncement(outcome?.message);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" isTabular>
          {sizeText}
        </Text>
      </View>
      {onChangeText && text.length <= MAX_EDITABLE_LENGTH ? (
        <ThemedTextInput
          aria-label="Text to send"
          value={text}
          onChangeText={onChangeText}
          placeholder={placeholder}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          textAlignVertical="top"
          style={[boxStyle, styles.input]}
        />
      ) : (
        <View style={boxStyle}>
          <Text color={text === '' ? 'textSecondary' : 'text'} numberOfLines={3}>
            {text.slice(0, PREVIEW_LENGTH) || placeholder}
          </Text>
        </View>
      )}
      {outcome && (
        <Text variant="caption" color={outcome.tone} style={styles.outcome}>
          {outcome.message}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.xs,
  },
  title: { flexShrink: 1 },
  box: { minHeight: 84, padding: spacing.md, borderRadius: radii.control },
  input: { maxHeight: 160, paddingTop: spacing.md },
  outcome: { paddingHorizontal: spacing.xs },
});
