import { mapToWindow } from '../layout';
import type { Gesture, GestureHandler } from './gesture-recognizer';
import type { RemoteMouse } from './remote-mouse';
import type { TouchSample } from './touch-input';

/** The mouse acts at the point under the finger. */
export class TouchMode implements GestureHandler {
  constructor(private readonly mouse: RemoteMouse) {}

  handleGesture(gesture: Gesture, sample: TouchSample): void {
    const { mouse } = this;
    const { transform } = sample;
    switch (gesture.type) {
      case 'tap':
        return mouse.clickAt(mapToWindow(gesture.position, transform), sample);
      case 'longPress':
        return mouse.rightClickAt(mapToWindow(gesture.position, transform), sample);
      case 'dragStart':
        // After a long press a context menu is open, and a press would choose from it.
        if (gesture.isAfterLongPress) return;
        return mouse.pressButton(mapToWindow(gesture.position, transform), sample);
      case 'dragMove':
        return mouse.dragTo(mapToWindow(gesture.position, transform), sample);
      case 'panStart':
        return mouse.startScroll(
          mapToWindow(gesture.position, transform),
          gesture.position,
          sample,
        );
      default:
        return mouse.continueGesture(gesture);
    }
  }
}
