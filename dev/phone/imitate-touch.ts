const MAX_TAP_DISTANCE = 10;

/** Removes two browser behaviors that a phone does not have. */
export function imitateTouch(): void {
  // Touching a button or the video leaves the focused text field focused.
  addCapturingListener('mousedown', (event) => {
    if (isTextField(document.activeElement) && !isTextField(event.target)) event.preventDefault();
  });

  let pressPoint = { x: 0, y: 0 };
  addCapturingListener('pointerdown', (event) => {
    pressPoint = { x: event.clientX, y: event.clientY };
  });
  // A swipe that ends on the button where it began does not press it. A key's click has no detail.
  addCapturingListener('click', (event) => {
    const distance = Math.hypot(event.clientX - pressPoint.x, event.clientY - pressPoint.y);
    if (event.detail > 0 && distance > MAX_TAP_DISTANCE) event.stopPropagation();
  });
}

function addCapturingListener(
  type: 'pointerdown' | 'mousedown' | 'click',
  listener: (event: MouseEvent) => void,
) {
  document.addEventListener(type, listener, { capture: true });
}

function isTextField(target: unknown): boolean {
  return target instanceof Element && target.matches('input, textarea');
}
