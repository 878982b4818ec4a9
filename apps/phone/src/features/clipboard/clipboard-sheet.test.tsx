import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderSession } from '../../../test/render-session';

const PASTE = 'Paste from this phone’s clipboard';
const SEND = 'Send phone text to desktop';

async function renderClipboard() {
  const setup = await renderSession();
  const readContent = jest.spyOn(setup.services.clipboard, 'readContent');
  await setup.pressControl('Clipboard');

  async function pasteContent(content) {
    setup.services.clipboard.content = content;
    await setup.pressControl(PASTE);
  }
  async function fetchReply(reply) {
    setup.host.replies.set('clip.get', reply);
    await setup.pressControl('Get desktop text');
  }
  return { ...setup, readContent, pasteContent, fetchReply };
}

it('reads neither clipboard without a tap', async () => {
  const { host, readContent } = await renderClipboard();
  expect(readContent).not.toHaveBeenCalled();
  expect(host.listMessages('clip.get')).toEqual([]);
});

describe('to the desktop', () => {
  it('previews the phone’s text with its size in UTF-8', async () => {
    const { pasteContent } = await renderClipboard();
    await pasteContent({ type: 'text', text: 'hé 👋' });
    expect(screen.getByDisplayValue('hé 👋')).toBeOnTheScreen();
    expect(screen.getByText('8 bytes of 1 MB')).toBeOnTheScreen();
  });

  it('sends the edited text', async () => {
    const { host, pasteContent, pressControl } = await renderClipboard();
    await pasteContent({ type: 'text', text: 'draft' });
    fireEvent.changeText(screen.getByLabelText('Text to send'), 'final');
    await pressControl(SEND);
    expect(host.listMessages('clip.set')).toMatchObject([{ s: 'final' }]);
    expect(screen.getByText('Sent to the desktop’s clipboard.')).toBeOnTheScreen();
  });

  it('pastes only after the desktop has the new text', async () => {
    const { host, pasteContent, pressControl, applyChange, listInput } = await renderClipboard();
    host.replies.set('clip.set', null);
    await pasteContent({ type: 'text', text: 'new' });
    await pressControl('Send and paste');
    expect(listInput()).toEqual([]);
    const [{ requestId }] = host.listMessages('clip.set');
    await applyChange(() => host.sendMessage({ t: 'ok', requestId }));
    expect(listInput()).toMatchObject([{ key: 'v', modifiers: ['meta'] }]);
  });

  it('keeps the text and does not paste after a failure', async () => {
    const { host, pasteContent, pressControl, listInput } = await renderClipboard();
    host.replies.set('clip.set', { t: 'error', code: 'INTERNAL' });
    await pasteContent({ type: 'text', text: 'new' });
    await pressControl('Send and paste');
    expect(screen.getByText(/Couldn’t send the text/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('new')).toBeOnTheScreen();
    expect(listInput()).toEqual([]);
  });

  it('keeps the text when the sheet closes', async () => {
    const { pasteContent, pressControl } = await renderClipboard();
    await pasteContent({ type: 'text', text: 'draft' });
    await pressControl('Close');
    await pressControl('Clipboard');
    expect(screen.getByDisplayValue('draft')).toBeOnTheScreen();
  });

  it.each([
    ['empty', 'This phone’s clipboard is empty.'],
    ['notText', 'This phone’s clipboard holds something other than text.'],
  ])('explains a clipboard that is %s', async (type, message) => {
    const { pasteContent } = await renderClipboard();
    await pasteContent({ type });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SEND })).toBeDisabled();
  });

  it('accepts exactly 1 MB', async () => {
    const { pasteContent } = await renderClipboard();
    await pasteContent({ type: 'text', text: 'a'.repeat(MAX_CLIPBOARD_BYTES) });
    expect(screen.getByRole('button', { name: SEND })).toBeEnabled();
  });

  it('refuses one byte more, and names the size', async () => {
    const { pasteContent } = await renderClipboard();
    await pasteContent({ type: 'text', text: `${'é'.repeat(MAX_CLIPBOARD_BYTES / 2)}a` });
    expect(
      screen.getByText('Too large to send: 1.01 MB, and the limit is 1 MB.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SEND })).toBeDisabled();
  });
});

describe('from the desktop', () => {
  it('copies all of a long text, and only on Copy', async () => {
    const { services, fetchReply, pressControl } = await renderClipboard();
    const text = 'line\n'.repeat(500);
    await fetchReply({ t: 'clip.text', text });
    expect(services.clipboard.content).toEqual({ type: 'empty' });
    await pressControl('Copy');
    expect(services.clipboard.content).toEqual({ type: 'text', text });
  });

  it.each([
    [{ t: 'clip.text', text: '' }, /clipboard is empty/],
    [{ t: 'error', code: 'CLIPBOARD_NOT_TEXT' }, /something other than text/],
    [{ t: 'error', code: 'CLIPBOARD_TOO_LARGE' }, /over 1 MB/],
    [{ t: 'error', code: 'TIMEOUT' }, /Couldn’t get/],
  ])('explains the reply %j', async (reply, message) => {
    const { fetchReply } = await renderClipboard();
    await fetchReply(reply);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
  });
});
