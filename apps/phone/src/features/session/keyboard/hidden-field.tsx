import type { InputComposer } from '@remote-mac/client';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

interface Props {
  composer: InputComposer;
  onClose(): void;
}

/**
 * Holds the system keyboard open while it is mounted. Only text changes are read: key events
 * duplicate them on iOS and are guessed from the caret on Android.
 */
export function HiddenField({ composer, onClose }: Props) {
  const [value, setValue] = useState('');

  useEffect(() => composer.attachField(setValue), [composer]);

  useEffect(() => {
    // Android's back button hides the keyboard and leaves the field focused.
    if (Platform.OS !== 'android') return;
    const subscription = KeyboardEvents.addListener('keyboardDidHide', onClose);
    return () => subscription.remove();
  }, [onClose]);

  return (
    <TextInput
      aria-label="Type on the desktop"
      value={value}
      onChangeText={(text) => composer.handleFieldChange(text)}
      onBlur={onClose}
      autoFocus
      // Return then arrives as text, and Android does not hide the keyboard after it.
      multiline
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      keyboardAppearance="dark"
      disableFullscreenUI
      contextMenuHidden
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view without an area.
  field: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0 },
});
