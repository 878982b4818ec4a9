import type { Modifier } from '@remote-mac/protocol';

import type { Desktop, EncodedFrame } from '../../apps/companion/src/desktop/desktop';

/** What a backend provides so that the contract can run against it and one of its text editors. */
export interface ContractFixture {
  desktop: Desktop;
  /** Opens an empty plain-text document, and resolves once `listWindows` returns its window. */
  openEditor(): Promise<ContractEditor>;
  /** Held with A, C and V to select all, copy and paste. */
  shortcutModifier: Modifier;
  /** Titles of commands in the editor's menu bar. `disabled` is disabled in an empty document. */
  menuTitles: { selectAll: string; disabled: string };
}

export interface ContractEditor {
  windowId: number;
  /** The document's text, for example by saving it and reading the file. It is polled. */
  readText(): Promise<string>;
  /** Closes the window without saving. Called once. */
  close(): Promise<void>;
}

/** Decodes the frames of one capture, in order, to 4 bytes per pixel. */
export interface ContractDecoder {
  decodeFrame(frame: EncodedFrame): {
    pixels: Uint8Array;
    pixelSize: { width: number; height: number };
  };
  close(): void;
}

/** One check's view of the fixture, with a fresh editor. */
export interface CheckContext extends Omit<ContractFixture, 'openEditor'> {
  windowId: number;
  readText(): Promise<string>;
  closeEditor(): Promise<void>;
  /** Runs after the check, whether it passes or not. */
  addCleanup(cleanup: () => void | Promise<void>): void;
}

/** Rejects when the backend breaks the contract. */
export type Check = (context: CheckContext) => Promise<void>;

/** Checks by the behavior that they verify. */
export type CheckList = Record<string, Check>;
