/** GTK's modifier names, in display order. */
const MODIFIER_LABELS: [pattern: RegExp, label: string][] = [
  [/<(Primary|Control|Ctrl)>/, 'Ctrl'],
  [/<(Alt|Mod1)>/, 'Alt'],
  [/<Shift>/, 'Shift'],
  [/<(Super|Meta)>/, 'Super'],
];

const KEY_LABELS = new Map([
  ['plus', '+'],
  ['minus', '-'],
  ['equal', '='],
  ['comma', ','],
  ['period', '.'],
  ['slash', '/'],
  ['backslash', '\\'],
  ['bracketleft', '['],
  ['bracketright', ']'],
  ['question', '?'],
  ['Return', 'Enter'],
  ['BackSpace', 'Backspace'],
]);

/**
 * Formats an AT-SPI key binding as "Ctrl+Shift+S". GTK reports "mnemonic;menu path;accelerator",
 * such as "a;<Alt>f:a;<Primary><Shift>s". Qt reports the display form.
 */
export function formatShortcut(keyBinding: string): string | null {
  const fields = keyBinding.split(';');
  // Qt reports a mnemonic, which works only in the open menu, in the same form as a shortcut.
  if (fields.length < 3) return /^(Alt\+.)?$/.test(keyBinding) ? null : keyBinding;
  const accelerator = fields.slice(2).join(';');
  const key = accelerator.replace(/<\w+>/g, '');
  if (key === '') return null;
  const modifiers = MODIFIER_LABELS.filter(([pattern]) => pattern.test(accelerator));
  const keyLabel =
    KEY_LABELS.get(key) ?? key.charAt(0).toUpperCase() + key.slice(1).replaceAll('_', ' ');
  return [...modifiers.map(([, label]) => label), keyLabel].join('+');
}
