// The part of the `x11` package that this backend calls. The package ships no types.
declare module 'x11' {
  /** Returning true marks an error as handled, so that the client does not also emit it. */
  export type Callback<Reply> = (error: Error | null | undefined, reply: Reply) => boolean;

  export interface SelectionRequestEvent {
    name: 'SelectionRequest';
    time: number;
    requestor: number;
    selection: number;
    target: number;
    property: number;
  }

  export type XEvent =
    | { name: 'MapNotify' | 'UnmapNotify'; wid: number }
    // `wid` is the window that selected the event, `wid1` the one that was configured.
    | { name: 'ConfigureNotify'; wid1: number; width: number; height: number; borderWidth: number }
    | { name: 'PropertyNotify'; wid: number; atom: number; state: number; time: number }
    | { name: 'ClientMessage'; message_type: number; data: number[] }
    | { name: 'ButtonPress' | 'ButtonRelease' | 'MotionNotify'; x: number; y: number }
    | { name: 'Expose' }
    | { name: 'DamageNotify'; damage: number; area: { y: number; h: number } }
    | (Omit<SelectionRequestEvent, 'name'> & { name: 'SelectionNotify' })
    | SelectionRequestEvent;

  export interface Property {
    /** 0 when the property does not exist. */
    type: number;
    bytesAfter: number;
    data: Buffer;
  }

  export interface Geometry {
    depth: number;
    xPos: number;
    yPos: number;
    width: number;
    height: number;
    borderWidth: number;
  }

  export interface WindowAttributes {
    visual: number;
    klass: number;
    mapState: number;
    overrideRedirect: number;
  }

  export interface Extensions {
    composite: {
      Redirect: { Automatic: number };
      RedirectWindow(window: number, updateType: number): void;
      NameWindowPixmap(window: number, pixmap: number): void;
    };
    damage: {
      ReportLevel: { BoundingBox: number };
      Create(damage: number, drawable: number, reportLevel: number): void;
      Destroy(damage: number): void;
      Subtract(damage: number, repair: number, parts: number): void;
    };
    render: {
      rgb24: number;
      PictOp: { Src: number; Over: number };
      findVisualFormat(visual: number): number;
      CreatePicture(picture: number, drawable: number, format: number): void;
      FreePicture(picture: number): void;
      FillRectangles(operator: number, picture: number, color: number[], rects: number[]): void;
      // prettier-ignore
      Composite(
        operator: number, source: number, mask: number, destination: number,
        sourceX: number, sourceY: number, maskX: number, maskY: number,
        x: number, y: number, width: number, height: number,
      ): void;
    };
    res: {
      ClientIdMask: { LocalClientPID: number };
      QueryClientIds(
        specs: { client: number; mask: number }[],
        callback: Callback<{ value: number[] }[]>,
      ): void;
    };
    'screen-saver': { Suspend(isSuspended: boolean): void };
    shape: { QueryExtents(window: number, callback: Callback<{ boundingShaped: boolean }>): void };
    shm: {
      ImageFormat: { ZPixmap: number };
      Attach(segment: number, shmid: number, isReadOnly: boolean): void;
      Detach(segment: number): void;
      // prettier-ignore
      PutImage(drawable: number, graphicsContext: number, image: {
        totalWidth: number; totalHeight: number; srcX: number; srcY: number; srcWidth: number; srcHeight: number;
        dstX: number; dstY: number; depth: number; format: number; shmseg: number; offset: number;
      }): void;
      // prettier-ignore
      GetImage(
        drawable: number, x: number, y: number, width: number, height: number,
        planeMask: number, format: number, segment: number, offset: number,
        callback: Callback<unknown>,
      ): void;
    };
    xinerama: {
      QueryScreens(
        callback: Callback<{ x: number; y: number; width: number; height: number }[]>,
      ): void;
    };
    xkb: {
      UseCoreKbd: number;
      ModMask: { Lock: number };
      GetState(
        device: number,
        callback: Callback<{ lockedMods: number; lockedGroup: number }>,
      ): void;
      // prettier-ignore
      LatchLockState(
        device: number, affectedLocks: number, locks: number, shouldLockGroup: boolean, group: number,
        affectedLatches: number, latches: number, shouldLatchGroup: boolean, latchedGroup: number,
      ): void;
    };
    xtest: {
      KeyPress: number;
      KeyRelease: number;
      ButtonPress: number;
      ButtonRelease: number;
      MotionNotify: number;
      FakeInput(
        type: number,
        detail: number,
        delayMs: number,
        root: number,
        x: number,
        y: number,
      ): void;
    };
  }

  // prettier-ignore
  export interface Client {
    /** The cache of `InternAtom`. */
    atoms: Record<string, number>;
    on(name: 'event', listener: (event: XEvent) => void): void;
    on(name: 'error', listener: (error: Error) => void): void;
    on(name: 'end', listener: () => void): void;
    require<Name extends keyof Extensions>(name: Name, callback: Callback<Extensions[Name]>): void;
    terminate(): void;
    AllocID(): number;

    ChangeKeyboardMapping(firstKeycode: number, keysymsPerKeycode: number, keysyms: number[]): void;
    ChangeProperty(mode: number, window: number, name: number, type: number, format: 8 | 32, data: Buffer | number[]): void;
    ChangeWindowAttributes(window: number, values: { eventMask: number }): void;
    ClearArea(window: number, x: number, y: number, width: number, height: number, exposures: 0 | 1): void;
    ConvertSelection(requestor: number, selection: number, target: number, property: number, time: number): void;
    CopyArea(source: number, destination: number, graphicsContext: number, sourceX: number, sourceY: number, x: number, y: number, width: number, height: number): void;
    CreateGC(graphicsContext: number, drawable: number, values: { graphicsExposures: 0 | 1 }): void;
    CreatePixmap(pixmap: number, drawable: number, depth: number, width: number, height: number): void;
    CreateWindow(
      window: number, parent: number, x: number, y: number, width: number, height: number,
      borderWidth: number, depth: number, windowClass: number, visual: number, values: { eventMask: number },
    ): void;
    DeleteProperty(window: number, name: number): void;
    DestroyWindow(window: number): void;
    ForceScreenSaver(shouldActivate: boolean): void;
    FreePixmap(pixmap: number): void;
    GetGeometry(drawable: number, callback: Callback<Geometry>): void;
    GetInputFocus(callback: Callback<{ focus: number }>): void;
    GetKeyboardMapping(firstKeycode: number, count: number, callback: Callback<number[][]>): void;
    GetProperty(shouldDelete: 0 | 1, window: number, name: number, type: number, offset: number, wordCount: number, callback: Callback<Property>): void;
    GetSelectionOwner(selection: number, callback: Callback<number>): void;
    GetWindowAttributes(window: number, callback: Callback<WindowAttributes>): void;
    GrabKeyboard(window: number, ownerEvents: 0 | 1, time: number, pointerMode: number, keyboardMode: number, callback: Callback<number>): void;
    GrabServer(): void;
    InternAtom(onlyIfExists: boolean, name: string, callback: Callback<number>): void;
    MapWindow(window: number): void;
    QueryTree(window: number, callback: Callback<{ parent: number; children: number[] }>): void;
    ResizeWindow(window: number, width: number, height: number): void;
    SendClientMessage(destination: number, window: number, type: number, format: 32, data: number[], eventMask?: number): void;
    SendEvent(destination: number, propagate: 0 | 1, eventMask: number, event: XEvent): void;
    SetSelectionOwner(owner: number, selection: number, time: number): void;
    TranslateCoordinates(source: number, destination: number, x: number, y: number, callback: Callback<{ child: number; destX: number; destY: number }>): void;
    UngrabKeyboard(time: number): void;
    UngrabServer(): void;
  }

  export interface Display {
    screen: { root: number }[];
    resource_mask: number;
    min_keycode: number;
    max_keycode: number;
  }

  const x11: {
    createClient(
      options: { display: string; bufferRequests: boolean; shm: false },
      callback: (error: Error | undefined, display: Display) => void,
    ): Client;
    eventMask: Record<
      | 'PropertyChange'
      | 'StructureNotify'
      | 'SubstructureNotify'
      | 'ButtonPress'
      | 'ButtonRelease'
      | 'PointerMotion'
      | 'Exposure',
      number
    >;
    InputOnly: number;
    InputOutput: number;
  };
  export default x11;
}
