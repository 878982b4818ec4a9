import { radii } from '@remote-mac/theme';
import { StyleSheet, View } from 'react-native';

import { Row } from './row';
import { Section } from './section';
import { Text } from './text';
import { useColors } from './theme';

interface Props {
  steps: readonly { title: string; description: string }[];
}

export function StepList({ steps }: Props) {
  const colors = useColors();
  return (
    <Section>
      {steps.map((step, stepIndex) => (
        <Row
          key={step.title}
          {...step}
          isProminent
          leading={
            <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
              <Text variant="caption" color="accent" isTabular>
                {stepIndex + 1}
              </Text>
            </View>
          }
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
