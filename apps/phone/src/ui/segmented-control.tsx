import { radii, sizes, spacing } from '@remote-mac/theme';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../contexts';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const colors = useColors();
  const services = useServices();
  const selectedStyle = {
    backgroundColor: colors.selectedFill,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };

  function selectValue(nextValue: Value) {
    services.playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
});
