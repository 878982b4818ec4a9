import { systemClock } from '@remote-mac/protocol';
import { describe, it, onTestFinished } from 'vitest';

import { FakeDesktop } from '../../dev/fakes/desktop/fake-desktop';
import { H264Decoder } from '../../dev/node-client/h264-decoder';
import type { ContractFixture } from './contract-fixture';
import { listContractChecks } from './desktop-contract';

function createFixture(): ContractFixture {
  const desktop = new FakeDesktop({ clock: systemClock });
  onTestFinished(() => desktop.close());
  const { editor } = desktop;
  editor.setText('');
  return {
    desktop,
    shortcutModifier: 'meta',
    menuTitles: { selectAll: 'Select All', disabled: 'Save All' },
    openEditor: async () => ({
      windowId: editor.windowId,
      readText: async () => editor.text,
      close: async () => editor.close(),
    }),
  };
}

describe('FakeDesktop', () => {
  for (const { name, run } of listContractChecks(() => new H264Decoder())) {
    it(name, () => run(createFixture()));
  }
});
