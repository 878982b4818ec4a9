import type { Modifier, Point } from '@remote-mac/protocol';

import type { PointerAction } from '../../../../apps/companion/src/desktop/desktop';
import { APP_ICONS } from '../drawing/app-icon';
import type { DrawingContext } from '../drawing/shapes';
import { drawTitleBar, TITLE_BAR_HEIGHT } from '../drawing/title-bar';
import { FakeWindow, type AppHost, type WindowOptions } from '../fake-window';
import type { MenuCommand, MenuEntry } from '../menu-command';
import { createEditorMenus, createSelectionCommands } from './editor-menus';
import { EditorView } from './editor-view';
import { SAMPLE_SOURCE } from './sample-source';
import { TextDocument } from './text-document';

const EDITOR_OPTIONS: WindowOptions = {
  appName: 'Editor',
  bundleId: 'dev.example.editor',
  icon: APP_ICONS.editor,
  title: 'trail-list.tsx',
  frame: { x: 120, y: 80, width: 900, height: 700 },
  minimumSize: { width: 320, height: 420 },
};

export class EditorWindow extends FakeWindow {
  readonly document = new TextDocument(SAMPLE_SOURCE);
  readonly view = new EditorView(this.document, () => this.frame);
  savedText = SAMPLE_SOURCE;
  saveCount = 0;
  shouldAutoSave = false;
  shouldFormatOnSave = false;
  private isSelecting = false;

  constructor(host: AppHost, overrides: Partial<WindowOptions> = {}) {
    super(host, { ...EDITOR_OPTIONS, ...overrides });
  }

  get text(): string {
    return this.document.text;
  }

  get selectedText(): string {
    return this.document.selectedText;
  }

  get isEdited(): boolean {
    return this.text !== this.savedText;
  }

  /** Replaces the document and puts the caret at its end. */
  setText(text: string): void {
    this.document.replaceRange(0, this.text.length, text);
    this.savedText = text;
    this.finishEdit();
    this.invalidateContent();
  }

  saveDocument(): void {
    if (this.shouldFormatOnSave) this.trimTrailingSpaces();
    this.savedText = this.text;
    this.saveCount += 1;
  }

  trimTrailingSpaces(): void {
    const { head } = this.document;
    const lines = this.text.split('\n').map((line) => line.trimEnd());
    this.document.replaceRange(0, this.text.length, lines.join('\n'));
    this.document.moveCaret(head, false);
  }

  override runCommand(entry: MenuEntry): void {
    const previousText = this.text;
    super.runCommand(entry);
    if (this.text !== previousText) this.finishEdit();
  }

  override cancelDrag(): void {
    this.isSelecting = false;
  }

  override handleScroll(delta: Point): void {
    this.view.scrollContent(delta);
  }

  override handleText(text: string): void {
    this.document.replaceSelection(text);
    this.finishEdit();
  }

  protected override handlePointer({ type, point, clickCount, modifiers }: PointerAction): void {
    const offset = this.view.findOffsetAtPoint(point);
    if (type === 'up') this.isSelecting = false;
    if (type === 'move' && this.isSelecting) this.document.moveCaret(offset, true);
    if (type !== 'down' || point.y < TITLE_BAR_HEIGHT) return;

    this.isSelecting = true;
    if (clickCount === 1) this.document.moveCaret(offset, modifiers.includes('shift'));
    else if (clickCount === 2) this.document.selectWord(offset);
    else this.document.selectLine(offset);
  }

  protected override handleKey(key: string, modifiers: readonly Modifier[]): void {
    const { document } = this;
    const caretTarget = this.findCaretTarget(key, modifiers.includes('meta'));
    if (caretTarget !== null) document.moveCaret(caretTarget, modifiers.includes('shift'));
    if (key === 'Enter') document.replaceSelection('\n');
    if (key === 'Tab') document.replaceSelection('\t');
    if (key === 'Backspace') this.deleteToOffset(document.getPreviousGraphemeOffset(document.head));
    if (key === 'Delete') this.deleteToOffset(document.getNextGraphemeOffset(document.head));
    this.finishEdit();
  }

  protected override createContextMenuCommands(): MenuCommand[] {
    return createSelectionCommands(this.document, this.host);
  }

  protected createMenus(): MenuCommand[] {
    return createEditorMenus(this, this.host);
  }

  protected drawContent(context: DrawingContext): void {
    this.view.drawDocument(context);
    drawTitleBar(context, this.frame.width, this.title + this.getTitleSuffix(), 'dark');
  }

  private getTitleSuffix(): string {
    if (this.isEdited) return ' — Edited';
    return this.saveCount > 0 ? ' — Saved' : '';
  }

  private findCaretTarget(key: string, isMetaHeld: boolean): number | null {
    const { document, view } = this;
    const { head } = document;
    const findOffsetBelow = (distance: number) => {
      const { x, y } = view.getPointAtOffset(head);
      return view.findOffsetAtPoint({ x, y: y + distance });
    };
    switch (key) {
      case 'ArrowLeft':
        return isMetaHeld ? document.getLineStart(head) : document.getPreviousGraphemeOffset(head);
      case 'ArrowRight':
        return isMetaHeld ? document.getLineEnd(head) : document.getNextGraphemeOffset(head);
      case 'ArrowUp':
        return isMetaHeld ? 0 : findOffsetBelow(-view.lineHeight);
      case 'ArrowDown':
        return isMetaHeld ? this.text.length : findOffsetBelow(view.lineHeight);
      case 'Home':
        return document.getLineStart(head);
      case 'End':
        return document.getLineEnd(head);
      case 'PageUp':
        return findOffsetBelow(-this.frame.height);
      case 'PageDown':
        return findOffsetBelow(this.frame.height);
      default:
        return null;
    }
  }

  /** Deletes the selection, or else the text between the caret and `offset`. */
  private deleteToOffset(offset: number): void {
    if (this.selectedText === '') this.document.moveCaret(offset, true);
    this.document.replaceSelection('');
  }

  private finishEdit(): void {
    this.view.revealCaret();
    if (this.shouldAutoSave) this.savedText = this.text;
  }
}
