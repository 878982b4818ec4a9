import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use } from 'react';

import { App } from '../../apps/phone/src/app';
import { pairIfPreapproved } from './dev-api';
import { imitateTouch } from './imitate-touch';
import { PhoneFrame } from './phone-frame';
import { createPreviewServices } from './services/create-preview-services';
import { SystemBars } from './system-bars';

const isInsideFrame = window.parent !== window;
const isDesktopBrowser = matchMedia('(min-width: 700px) and (pointer: fine)').matches;

function createPreviewApp() {
  imitateTouch();
  const { services, controls } = createPreviewServices({
    hasSystemBars: isInsideFrame,
    ...window.initialPreviewOptions,
  });
  window.preview = controls;
  const pairing = pairIfPreapproved(services).catch((error: unknown) => console.warn(error));

  return function PreviewApp() {
    use(pairing);
    return (
      <SystemBars isVisible={controls.options.hasSystemBars}>
        <App services={services} />
      </SystemBars>
    );
  };
}

registerRootComponent(isDesktopBrowser && !isInsideFrame ? PhoneFrame : createPreviewApp());
