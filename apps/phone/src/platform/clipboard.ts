import * as ExpoClipboard from 'expo-clipboard';

import type { Clipboard } from '../services';

export const clipboard: Clipboard = {
  async readContent() {
    // On iOS only reading the text raises the paste prompt, and a refusal reads as "".
    const text = (await ExpoClipboard.hasStringAsync()) ? await ExpoClipboard.getStringAsync() : '';
    if (text !== '') return { type: 'text', text };
    return { type: (await ExpoClipboard.hasImageAsync()) ? 'notText' : 'empty' };
  },

  async writeText(text) {
    const isWritten = await ExpoClipboard.setStringAsync(text);
    if (!isWritten) throw new Error('The system clipboard refused the text');
  },
};
