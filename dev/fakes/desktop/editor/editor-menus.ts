import type { AppHost } from '../fake-window';
import type { MenuCommand } from '../menu-command';
import { DEFAULT_FONT_SIZE } from './editor-view';
import type { EditorWindow } from './editor-window';
import type { TextDocument } from './text-document';

const FONT_SIZE_STEP = 2.5;
const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 25;

export function createEditorMenus(editor: EditorWindow, host: AppHost): MenuCommand[] {
  const { document } = editor;
  return [
    { title: 'File', children: createFileCommands(editor) },
    {
      title: 'Edit',
      children: [
        {
          title: 'Undo',
          shortcut: '⌘Z',
          isEnabled: document.canUndo,
          run: () => document.undoEdit(),
        },
        {
          title: 'Redo',
          shortcut: '⇧⌘Z',
          isEnabled: document.canRedo,
          run: () => document.redoEdit(),
        },
        ...createSelectionCommands(document, host),
      ],
    },
    { title: 'View', children: createViewCommands(editor) },
    {
      title: 'Editor',
      children: [
        { title: 'Toggle Comment', shortcut: '⌘/', run: () => toggleComment(document) },
        { title: 'Select Line', shortcut: '⌘L', run: () => document.selectLine(document.head) },
        {
          title: 'Formatting',
          children: [
            { title: 'Trim Trailing Spaces', run: () => editor.trimTrailingSpaces() },
            {
              title: 'Format on Save',
              isChecked: editor.shouldFormatOnSave,
              run: () => (editor.shouldFormatOnSave = !editor.shouldFormatOnSave),
            },
          ],
        },
      ],
    },
  ];
}

export function createSelectionCommands(document: TextDocument, host: AppHost): MenuCommand[] {
  const hasSelection = document.selectedText !== '';
  const copySelection = () => (host.clipboard = document.selectedText);
  const cutSelection = () => {
    copySelection();
    document.replaceSelection('');
  };
  return [
    { title: 'Cut', shortcut: '⌘X', isEnabled: hasSelection, run: cutSelection },
    { title: 'Copy', shortcut: '⌘C', isEnabled: hasSelection, run: copySelection },
    { title: 'Paste', shortcut: '⌘V', run: () => document.replaceSelection(host.clipboard ?? '') },
    {
      title: 'Select All',
      shortcut: '⌘A',
      run: () => document.selectRange(0, document.text.length),
    },
  ];
}

function createFileCommands(editor: EditorWindow): MenuCommand[] {
  const saveAsCopy = () => {
    editor.saveDocument();
    editor.setTitle(editor.title.replace(/(?=\.\w+$)/, '-copy'));
  };
  const revertToSaved = () => editor.document.replaceRange(0, editor.text.length, editor.savedText);
  return [
    { title: 'Save', shortcut: '⌘S', run: () => editor.saveDocument() },
    { title: 'Save As…', shortcut: '⇧⌘S', run: saveAsCopy },
    // The editor has one document per window.
    { title: 'Save All', shortcut: '⌥⌘S', isEnabled: false },
    {
      title: 'Auto Save',
      isChecked: editor.shouldAutoSave,
      run: () => (editor.shouldAutoSave = !editor.shouldAutoSave),
    },
    {
      title: 'Revert To',
      children: [{ title: 'Revert to Saved', isEnabled: editor.isEdited, run: revertToSaved }],
    },
    { title: 'Close Window', shortcut: '⌘W', run: () => editor.close() },
  ];
}

function createViewCommands({ view }: EditorWindow): MenuCommand[] {
  return [
    {
      title: 'Line Numbers',
      isChecked: view.hasLineNumbers,
      run: () => (view.hasLineNumbers = !view.hasLineNumbers),
    },
    {
      title: 'Zoom In',
      shortcut: '⌘+',
      isEnabled: view.fontSize < MAX_FONT_SIZE,
      run: () => (view.fontSize += FONT_SIZE_STEP),
    },
    {
      title: 'Zoom Out',
      shortcut: '⌘-',
      isEnabled: view.fontSize > MIN_FONT_SIZE,
      run: () => (view.fontSize -= FONT_SIZE_STEP),
    },
    {
      title: 'Actual Size',
      shortcut: '⌘0',
      isEnabled: view.fontSize !== DEFAULT_FONT_SIZE,
      run: () => (view.fontSize = DEFAULT_FONT_SIZE),
    },
  ];
}

function toggleComment(document: TextDocument): void {
  const start = document.getLineStart(document.head);
  const end = document.getLineEnd(document.head);
  const line = document.text.slice(start, end);
  const isComment = line.trimStart().startsWith('//');
  document.replaceRange(
    start,
    end,
    isComment ? line.replace(/\/\/ ?/, '') : line.replace(/^ */, '$&// '),
  );
}
