import * as ExpoClipboard from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({
  hasStringAsync: jest.fn(),
  getStringAsync: jest.fn(),
  hasImageAsync: jest.fn(),
  setStringAsync: jest.fn(),
}));

it.each([
  ['text', { text: 'héllo', hasImage: false }, { type: 'text', text: 'héllo' }],
  ['an image', { text: '', hasImage: true }, { type: 'notText' }],
  ['nothing', { text: '', hasImage: false }, { type: 'empty' }],
])('reads %s', async (_, { text, hasImage }, expectedContent) => {
  ExpoClipboard.hasStringAsync.mockResolvedValue(text !== '');
  ExpoClipboard.getStringAsync.mockResolvedValue(text);
  ExpoClipboard.hasImageAsync.mockResolvedValue(hasImage);

  expect(await clipboard.readContent()).toEqual(expectedContent);
});

it('rejects when the system refuses a write', async () => {
  ExpoClipboard.setStringAsync.mockResolvedValue(false);
  await expect(clipboard.writeText('héllo')).rejects.toThrow('refused');
});
