import { radii, sizes, spacing } from '@remote-mac/theme';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/skeleton';
import { CELL_PADDING, GRID_PADDING, THUMBNAIL_ASPECT_RATIO, useGrid } from './grid';

const ROW_COUNT = 4;

export function PickerSkeleton() {
  const { columnCount } = useGrid();
  return (
    <View accessible role="progressbar" aria-label="Loading apps" style={styles.container}>
      <Skeleton style={styles.searchField} />
      <View style={styles.grid}>
        {Array.from({ length: ROW_COUNT * columnCount }, (_, cardIndex) => (
          <View key={cardIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Card style={styles.card}>
              <Skeleton style={styles.thumbnail} />
              <View style={styles.labels}>
                <Skeleton style={styles.icon} />
                <Skeleton style={styles.appName} />
                <Skeleton style={styles.title} />
              </View>
            </Card>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: GRID_PADDING },
  searchField: {
    height: sizes.touchTarget,
    marginHorizontal: CELL_PADDING,
    marginBottom: CELL_PADDING,
    borderRadius: radii.pill,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { flex: 1, aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: radii.control },
  labels: { flex: 1, gap: spacing.sm },
  icon: { width: 28, height: 28 },
  appName: { width: '55%', height: spacing.lg },
  title: { width: '80%', height: spacing.md },
});
