import type { AppMenus, Session } from '@remote-mac/client';
import { spacing } from '@remote-mac/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListX from 'lucide-react-native/icons/list-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { BlockingState } from '../../ui/blocking-state';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { SearchField } from '../../ui/search-field';
import { Skeleton } from '../../ui/skeleton';
import { PaletteBrowser } from './palette-browser';
import { useRunCommand } from './use-run-command';

const SKELETON_WIDTHS = [72, 96, 64, 120, 88, 104];

interface Props {
  session: Session;
  menus: AppMenus;
  onClose(): void;
}

/** Shows the cached menus at once, and reads them again because enabled states change. */
export function PaletteContent({ session, menus, onClose }: Props) {
  const { listing, status, recentIds } = useSnapshot(menus.state);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const { runCommand, runningId, errorMessage } = useRunCommand(session, menus, onClose);

  const refreshMenus = useCallback(
    () => void menus.refreshListing(() => session.listMenuItems()),
    [menus, session],
  );
  useEffect(refreshMenus, [refreshMenus]);

  const hasItems = listing !== null && listing.items.length > 0;
  if (!hasItems && status === 'failed') {
    return (
      <BlockingState
        icon={CircleAlert}
        iconColor="warning"
        title="Couldn’t read the menus"
        message="The app may be busy or waiting on a dialog."
        actions={<Button label="Try again" icon={RotateCw} onPress={refreshMenus} />}
      />
    );
  }
  if (!hasItems && status === 'loaded') {
    return (
      <BlockingState
        icon={ListX}
        title="No menus"
        message="This app has no menu bar to show here. Its shortcuts still work from the keyboard."
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search commands" />
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
        {status === 'failed' && (
          <Notice
            tone="warning"
            message="These menus may be out of date."
            action={<Button label="Retry" variant="tinted" size="small" onPress={refreshMenus} />}
          />
        )}
        {listing?.isTruncated && (
          <Notice
            message={`This app has more commands than the ${listing.items.length.toLocaleString('en-US')} shown here.`}
          />
        )}
      </View>
      {hasItems ? (
        <PaletteBrowser
          items={listing.items}
          recentIds={recentIds}
          query={deferredQuery}
          runningId={runningId}
          onRunCommand={runCommand}
        />
      ) : (
        <Card accessible role="progressbar" aria-label="Loading menus" style={styles.skeleton}>
          {SKELETON_WIDTHS.map((width) => (
            <Skeleton key={width} style={[styles.skeletonRow, { width }]} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  skeleton: { marginHorizontal: spacing.lg, paddingHorizontal: spacing.lg },
  skeletonRow: { height: 16, marginVertical: 18 },
});
