import { MODIFIER_NAMES, MODIFIERS, type InputComposer } from '@remote-mac/client';
import type { HostPlatform, Modifier, NamedKey } from '@remote-mac/protocol';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Command from 'lucide-react-native/icons/command';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Option from 'lucide-react-native/icons/option';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useServices } from '../../../contexts';
import { KeyCap, type KeyLegend } from './key-cap';

const KEY_REPEAT_DELAY_MS = 350;
const MODIFIER_LEGENDS: Record<HostPlatform, Record<Modifier, KeyLegend>> = {
  macos: { control: ChevronUp, alt: Option, meta: Command, shift: ArrowBigUp },
  linux: { control: 'ctrl', alt: 'alt', meta: 'super', shift: ArrowBigUp },
};
const ARROW_KEYS: { key: NamedKey; label: string; legend: KeyLegend }[] = [
  { key: 'ArrowLeft', label: 'Left arrow', legend: ArrowLeft },
  { key: 'ArrowUp', label: 'Up arrow', legend: ArrowUp },
  { key: 'ArrowDown', label: 'Down arrow', legend: ArrowDown },
  { key: 'ArrowRight', label: 'Right arrow', legend: ArrowRight },
];

interface Props {
  composer: InputComposer;
  platform: HostPlatform;
}

/** The keys that a phone's keyboard lacks. */
export function KeyRow({ composer, platform }: Props) {
  const services = useServices();
  const modifierStates = useSnapshot(composer.modifiers);

  function pressKey(key: NamedKey) {
    services.playHaptic('selection');
    composer.pressKey(key);
  }

  function cycleModifier(modifier: Modifier) {
    services.playHaptic('selection');
    composer.cycleModifier(modifier);
  }

  return (
    <View role="toolbar" aria-label="Desktop keys" style={styles.row}>
      <KeyCap aria-label="Escape" legend="esc" onPress={() => pressKey('Escape')} />
      <KeyCap aria-label="Tab" legend="tab" onPress={() => pressKey('Tab')} />
      {MODIFIERS.map((modifier) => {
        const state = modifierStates[modifier];
        const name = MODIFIER_NAMES[platform][modifier];
        return (
          <KeyCap
            key={modifier}
            role="switch"
            aria-label={state === 'locked' ? `${name}, locked` : name}
            aria-checked={state !== 'off'}
            accessibilityHint="Applies to the next key or click. Activate it twice to lock it."
            legend={MODIFIER_LEGENDS[platform][modifier]}
            state={state}
            onPress={() => cycleModifier(modifier)}
          />
        );
      })}
      {ARROW_KEYS.map(({ key, label, legend }) => (
        <KeyCap
          key={key}
          aria-label={label}
          legend={legend}
          delayLongPress={KEY_REPEAT_DELAY_MS}
          onPress={() => pressKey(key)}
          onLongPress={() => composer.startKeyRepeat(key)}
          onPressOut={() => composer.stopKeyRepeat()}
        />
      ))}
      <KeyCap aria-label="Return" legend={CornerDownLeft} onPress={() => pressKey('Enter')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 2 },
});
