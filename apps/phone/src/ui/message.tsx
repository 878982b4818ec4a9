import { spacing } from '@remote-mac/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface Props {
  picture?: ReactNode;
  title: string;
  message: string;
}

const MAX_TEXT_WIDTH = 400;

/** A centered picture, title and sentence that name the state of a screen. */
export function Message({ picture, title, message }: Props) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {Boolean(picture) && <View style={styles.picture}>{picture}</View>}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_TEXT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  picture: { alignItems: 'center', marginBottom: spacing.md },
});
