import { spacing } from '@remote-mac/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/button';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { OverlayCard } from '../overlay-card';

interface Props {
  picture?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
  isOpaque?: boolean;
}

/** A state that ends by itself. */
export function ProgressCard({ picture, title, message, action, isOpaque }: Props) {
  useAnnouncement(title);
  return (
    <OverlayCard
      maxWidth={300}
      isOpaque={isOpaque}
      action={action && <Button variant="tinted" {...action} />}
    >
      <View style={styles.picture}>{picture ?? <Spinner size="large" />}</View>
      <Text role="heading" variant="headline" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', marginTop: spacing.sm, marginBottom: spacing.md },
  message: { marginTop: spacing.xs },
});
