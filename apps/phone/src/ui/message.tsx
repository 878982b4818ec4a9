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

const MAX_TEXT_WIDTH = 344;
/** A longer title wraps on a phone. It is narrowed, so that no word is alone on its second line. */
const MAX_ONE_LINE_TITLE_LENGTH = 29;

/** A centered picture, title and sentence that name the state of a screen. */
export function Message({ picture, title, message }: Props) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {Boolean(picture) && <View style={styles.picture}>{picture}</View>}
      <Text
        role="heading"
        variant="heading"
        isCentered
        style={title.length > MAX_ONE_LINE_TITLE_LENGTH && styles.twoLineTitle}
      >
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
  twoLineTitle: { maxWidth: 250, alignSelf: 'center' },
  picture: { alignItems: 'center', marginBottom: spacing.md },
});
