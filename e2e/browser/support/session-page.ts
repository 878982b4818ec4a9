import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { measureDistance } from '@remote-mac/client';
import type { Point, Rect, Size } from '@remote-mac/protocol';

import type { Phone } from './phone';

const SLIDE_STEP_COUNT = 10;
const TOUCH_SLOP = 10;
const FINGER_SPACING = 60;
/** Longer than the timeouts for a second finger and for the velocity of a flick. */
const LIFT_DELAY_MS = 200;
const SETTLE_FRAME_COUNT = 5;

type LayoutName = 'Fit width' | 'Fit height' | 'Readable';

/**
 * The Session screen, driven with real touch events. It knows nothing of the desktop behind it.
 * A `Point` is in page coordinates unless its name says otherwise.
 */
export class SessionPage {
  private readonly page: Page;
  private readonly cdpSession: Promise<CDPSession>;

  constructor(private readonly phone: Phone) {
    this.page = phone.page;
    this.cdpSession = this.page.context().newCDPSession(this.page);
  }

  get latency(): Locator {
    return this.page.getByRole('img', { name: /^Latency \d+ milliseconds$/ });
  }

  /** Where the picture is drawn, once it has stopped moving. It can extend past the page. */
  measurePicture(): Promise<Rect> {
    return this.page.getByTestId('video-canvas').evaluate(async (canvas, settleFrameCount) => {
      let box = canvas.getBoundingClientRect();
      for (let stableCount = 0; stableCount < settleFrameCount; stableCount += 1) {
        await new Promise(requestAnimationFrame);
        const nextBox = canvas.getBoundingClientRect();
        if (JSON.stringify(nextBox) !== JSON.stringify(box)) stableCount = 0;
        box = nextBox;
      }
      return { x: box.x, y: box.y, width: box.width, height: box.height };
    }, SETTLE_FRAME_COUNT);
  }

  /** Waits until the picture has this size, give or take the encoder's padding. */
  async expectPictureSize({ width, height }: Size): Promise<void> {
    await expect(async () => {
      const picture = await this.measurePicture();
      expect(Math.abs(picture.width - width)).toBeLessThan(2);
      expect(Math.abs(picture.height - height)).toBeLessThan(2);
    }).toPass({ timeout: 30_000 });
  }

  /**
   * Where `windowPoint` is drawn, measured from the picture and not from the app's own transform.
   * `capturedSize` is the window's size, plus any menu that extends past its right or bottom edge.
   */
  async locatePoint(windowPoint: Point, capturedSize: Size): Promise<Point> {
    const picture = await this.measurePicture();
    return {
      x: picture.x + (windowPoint.x * picture.width) / capturedSize.width,
      y: picture.y + (windowPoint.y * picture.height) / capturedSize.height,
    };
  }

  /** The color of the decoded picture at fractions of its width and height. */
  readPixel(fractionX: number, fractionY: number): Promise<number[]> {
    return this.page.getByTestId('video-canvas').evaluate(
      (canvas: HTMLCanvasElement, { x, y }) => {
        const pixel = canvas
          .getContext('2d')
          ?.getImageData(canvas.width * x, canvas.height * y, 1, 1);
        return [...(pixel?.data ?? [])];
      },
      { x: fractionX, y: fractionY },
    );
  }

  /** Every lift is queued behind its press, so a slow machine cannot turn a tap into a long press. */
  async tapAt(point: Point, tapCount = 1): Promise<void> {
    await Promise.all(
      Array.from({ length: tapCount }).flatMap(() => [
        this.pressFingers([point]),
        this.liftFingers(),
      ]),
    );
  }

  async holdAt(point: Point, durationMs = 600): Promise<void> {
    await this.pressFingers([point]);
    await this.waitInPage(durationMs);
    await this.liftFingers();
  }

  dragBetween(start: Point, end: Point): Promise<void> {
    return this.slideFingers([start], [end]);
  }

  /** A vertical two-finger pan that comes to rest before it lifts, and so has no momentum. */
  scrollAt({ x, y }: Point, deltaY: number): Promise<void> {
    return this.slideFingers(
      createFingerPair({ x, y }, FINGER_SPACING),
      createFingerPair({ x, y: y + deltaY }, FINGER_SPACING),
    );
  }

  pinchAt(center: Point, factor: number): Promise<void> {
    return this.slideFingers(
      createFingerPair(center, FINGER_SPACING),
      createFingerPair(center, FINGER_SPACING * factor),
    );
  }

  pressFingers(points: Point[]): Promise<void> {
    return this.dispatchTouch('touchStart', points);
  }

  liftFingers(): Promise<void> {
    return this.dispatchTouch('touchEnd', []);
  }

  /** Types through the phone's keyboard, which it opens if necessary. */
  async typeText(text: string): Promise<void> {
    await this.openKeyboard();
    await this.page.keyboard.type(text);
  }

  async openKeyboard(): Promise<void> {
    const field = this.page.getByRole('textbox', { name: 'Type on the desktop' });
    if ((await field.count()) === 0) await this.phone.getButton('Keyboard').tap();
    await expect(field).toBeFocused();
  }

  /** Shows `text` as the input method's uncommitted text. `page.keyboard.insertText` commits. */
  async composeText(text: string): Promise<void> {
    const selection = { selectionStart: text.length, selectionEnd: text.length };
    await (await this.cdpSession).send('Input.imeSetComposition', { text, ...selection });
  }

  /** `name` is the host's: "Command" on macOS, "Ctrl" on Linux. */
  tapModifier(name: string): Promise<void> {
    return this.page.getByRole('switch', { name }).tap();
  }

  /** Opens the Menu Palette and searches it. */
  async searchMenus(query: string): Promise<void> {
    await this.phone.getButton('Menus').tap();
    await this.page.getByRole('searchbox', { name: 'Search commands' }).fill(query);
  }

  /** A row of the palette. Its name is "<title>, <path>, <shortcut>". */
  getCommand(title: string): Locator {
    const row = this.page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`);
    return this.page.getByRole('dialog').getByRole('button').and(row).first();
  }

  /** Chooses a layout or pointer mode, and closes the layout menu again. */
  async selectMode(name: LayoutName | 'Touch' | 'Trackpad'): Promise<void> {
    await this.phone.getButton('Layout').tap();
    await this.page.getByRole('radio', { name }).tap();
    await this.phone.getButton('Layout').tap();
  }

  private async slideFingers(starts: Point[], ends: Point[]): Promise<void> {
    const events = [this.pressFingers(starts)];
    for (let step = 1; step <= SLIDE_STEP_COUNT; step += 1) {
      const progress = step / SLIDE_STEP_COUNT;
      const points = starts.map((start, index) => {
        const end = ends[index] ?? start;
        return {
          x: start.x + (end.x - start.x) * progress,
          y: start.y + (end.y - start.y) * progress,
        };
      });
      events.push(this.dispatchTouch('touchMove', points));
      // The first steps are queued behind the press, so that it cannot become a long press. The
      // rest are sent one by one, because Chromium merges queued moves into one jump.
      const [start, point] = [starts[0], points[0]];
      const isPressPending =
        points.length === 1 && start && point && measureDistance(start, point) <= TOUCH_SLOP;
      if (!isPressPending) await Promise.all(events);
    }
    await Promise.all(events);
    await this.waitInPage(LIFT_DELAY_MS);
    await this.liftFingers();
  }

  /** On the page's own timers, which fire in order with the app's however slow the machine is. */
  private waitInPage(durationMs: number): Promise<void> {
    return this.page.evaluate(
      (delayMs) =>
        new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve, delayMs))),
      durationMs,
    );
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await (await this.cdpSession).send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

function createFingerPair({ x, y }: Point, distance: number): Point[] {
  return [
    { x: x - distance / 2, y },
    { x: x + distance / 2, y },
  ];
}

/** From a paired phone's Hosts tab, streams the window named "<appName>, <title>". */
export async function openSession(phone: Phone, windowName: string | RegExp): Promise<SessionPage> {
  await phone.openPicker();
  await phone.openWindow(windowName);
  await expect(phone.getHeading('Connecting…')).toBeHidden();
  const session = new SessionPage(phone);
  await session.measurePicture();
  return session;
}
