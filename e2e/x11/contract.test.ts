import { afterAll, beforeAll, describe, it } from 'vitest';

import { H264Decoder } from '../../dev/node-client/h264-decoder';
import { listContractChecks } from '../desktop-contract/desktop-contract';
import { launchEditor } from './support/editors';
import { openX11Desktop } from './support/open-desktop';
import { VirtualDesktop } from './support/virtual-desktop';

describe('X11Desktop with Mousepad', () => {
  let virtualDesktop;
  let desktop;

  beforeAll(async () => {
    virtualDesktop = await VirtualDesktop.start();
    desktop = await openX11Desktop(virtualDesktop);
  });

  afterAll(async () => {
    await desktop?.close();
    await virtualDesktop?.close();
  });

  for (const { name, run } of listContractChecks(() => new H264Decoder())) {
    it(name, () =>
      run({
        desktop,
        shortcutModifier: 'control',
        menuTitles: { selectAll: 'Select All', disabled: 'Redo' },
        openEditor: () => launchEditor(virtualDesktop, desktop, 'mousepad'),
      }),
    );
  }
});
