import { spacing } from '@remote-mac/theme';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Separator } from './card';
import { Text } from './text';

interface Props extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** A card with a separator between its children. */
export function Section({ title, footer, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="caption" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg },
});
