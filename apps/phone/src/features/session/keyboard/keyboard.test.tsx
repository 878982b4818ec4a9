import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { renderSession } from '../../../../test/render-session';

const FIELD_LABEL = 'Type on the desktop';
const BACKSPACE = { t: 'key', key: 'Backspace' };

async function renderKeyboard() {
  const setup = await renderSession();
  await setup.pressControl('Keyboard');

  /**
   * Replaces the last `deletedLength` code units of the field. iOS reports the key before the
   * change; Android reports it afterwards, when the keyboard's batch edit ends.
   */
  async function editField(deletedLength, insertedText = '') {
    const field = screen.getByLabelText(FIELD_LABEL);
    const { value } = field.props;
    const key = insertedText === '\n' ? 'Enter' : insertedText || 'Backspace';
    const events = [
      () => fireEvent(field, 'keyPress', { nativeEvent: { key } }),
      () =>
        fireEvent.changeText(field, value.slice(0, value.length - deletedLength) + insertedText),
    ];
    if (Platform.OS === 'android') events.reverse();
    for (const sendEvent of events) await setup.applyChange(sendEvent);
  }

  async function typeText(text) {
    for (const character of text) await editField(0, character);
  }

  const getTypedText = () =>
    setup
      .listInput()
      .map(({ s }) => s)
      .join('');
  return { ...setup, editField, typeText, getTypedText };
}

describe('text', () => {
  it('turns off every correction of the system keyboard', async () => {
    await renderKeyboard();
    expect(screen.getByLabelText(FIELD_LABEL).props).toMatchObject({
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
      smartInsertDelete: false,
    });
  });

  it('types each character once, although it raises a key event and a change', async () => {
    const { typeText, getTypedText } = await renderKeyboard();
    await typeText('héllo 👋');
    expect(getTypedText()).toBe('héllo 👋');
  });

  it('sends one Backspace after an emoji and one in the empty field', async () => {
    const { editField, listInput } = await renderKeyboard();
    await editField(0, '👍🏽');
    await editField('👍🏽'.length);
    await editField(1);
    expect(listInput()).toMatchObject([{ s: '👍🏽' }, BACKSPACE, BACKSPACE]);
  });

  it('composes Hangul', async () => {
    const { editField, listInput } = await renderKeyboard();
    await editField(0, '하');
    // The iOS keyboard deletes the syllable and inserts the next. Android replaces it in one change.
    if (Platform.OS === 'ios') {
      await editField(1);
      await editField(0, '한');
      expect(listInput()).toMatchObject([{ s: '하' }, BACKSPACE, { s: '한' }]);
    } else {
      await editField(1, '한');
      expect(listInput()).toMatchObject([{ s: '하' }, { s: '한', deleteCount: 1 }]);
    }
  });

  it('straightens a typed curly quote on iOS only', async () => {
    const { typeText, getTypedText } = await renderKeyboard();
    await typeText('“');
    expect(getTypedText()).toBe(Platform.OS === 'ios' ? '"' : '“');
  });

  it('starts a new baseline after input is refused', async () => {
    const { host, typeText, applyChange } = await renderKeyboard();
    await typeText('ab');
    await applyChange(() =>
      host.sendMessage({ t: 'input.refused', code: 'FOCUS_FAILED', inputEpoch: 1 }),
    );
    expect(screen.getByLabelText(FIELD_LABEL).props.value).not.toContain('ab');
  });
});

describe('key row', () => {
  it('answers a terminal prompt and keeps the keyboard open', async () => {
    const { typeText, pressControl, listInput } = await renderKeyboard();
    await typeText('\n');
    await pressControl('Control', 'switch');
    await typeText('c');
    await pressControl('Shift', 'switch');
    for (const name of ['Tab', 'Escape', 'Up arrow', 'Return']) await pressControl(name);
    expect(listInput().map(({ key, modifiers = [] }) => [...modifiers, key].join('+'))).toEqual([
      'Enter',
      'control+c',
      'shift+Tab',
      'Escape',
      'ArrowUp',
      'Enter',
    ]);
    expect(screen.getByLabelText(FIELD_LABEL)).toBeOnTheScreen();
  });

  it('locks a modifier on the second tap', async () => {
    const { pressControl } = await renderKeyboard();
    await pressControl('Command', 'switch');
    await pressControl('Command', 'switch');
    await pressControl('Tab');
    expect(screen.getByRole('switch', { name: 'Command, locked' })).toBeChecked();
  });

  it('names the modifiers as a Linux host does', async () => {
    const { controller, applyChange } = await renderKeyboard();
    await applyChange(() => (controller.state.platform = 'linux'));
    expect(screen.getByRole('switch', { name: 'Super' })).toBeOnTheScreen();
  });

  it('repeats a held arrow until it is released', async () => {
    const { applyChange, advanceTime, listInput } = await renderKeyboard();
    const arrow = screen.getByRole('button', { name: 'Left arrow' });
    await applyChange(() => fireEvent(arrow, 'longPress'));
    await advanceTime(200);
    await applyChange(() => fireEvent(arrow, 'pressOut'));
    await advanceTime(1000);
    expect(listInput()).toMatchObject(Array(5).fill({ key: 'ArrowLeft' }));
  });

  it('stops a held arrow when the connection drops, and returns with the stream', async () => {
    const { host, applyChange, advanceTime, listInput } = await renderKeyboard();
    await applyChange(() =>
      fireEvent(screen.getByRole('button', { name: 'Left arrow' }), 'longPress'),
    );
    await applyChange(() => host.closeConnection());
    await advanceTime(3000);
    expect(listInput()).toHaveLength(1);
    expect(screen.getByLabelText(FIELD_LABEL)).toBeOnTheScreen();
  });
});

it('closes when the system hides the keyboard', async () => {
  const { applyChange } = await renderKeyboard();
  // iOS blurs the field. Android's back button only hides the keyboard.
  await applyChange(() => {
    if (Platform.OS === 'ios') fireEvent(screen.getByLabelText(FIELD_LABEL), 'blur');
    else KeyboardEvents.addListener.mock.lastCall[1]();
  });
  expect(screen.queryByRole('button', { name: 'Escape' })).toBeNull();
});
