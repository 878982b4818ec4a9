import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use } from 'react';

import { App } from '../../apps/phone/src/app';
import { pairIfPreapproved } from './dev-api';
import { PhoneFrame } from './phone-frame';
import { createPreviewServices } from './services/create-preview-services';
import { SystemBars } from './system-bars';

const isInsideFrame = window.parent !== window;
const isDesktopBrowser = matchMedia('(min-width: 700px) and (pointer: fine)').matches;

/** On a phone, touching a button or the video leaves the focused text field focused. */
function keepTextFocus(event: MouseEvent): void {
  const isTextField = (target: unknown) =>
    target instanceof Element && target.matches('input, textarea');
  if (isTextField(document.activeElement) && !isTextField(event.target)) event.preventDefault();
}

function createPreviewApp() {
  document.addEventListener('mousedown', keepTextFocus, { capture: true });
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
