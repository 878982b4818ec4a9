import { expect, it } from 'vitest';

import { flattenMenus } from './flatten-menus';

function createNode(title, fields) {
  const node = { index: 0, title, shortcut: null, isEnabled: true, isChecked: false };
  return { ...node, children: null, ...fields };
}

function flattenMenu(title, children, fields) {
  const menus = [createNode(title, { children, ...fields })];
  return flattenMenus({ generation: 7, menus, isTruncated: false });
}

function listIds(menuTitle, titles) {
  const children = titles.map((title) => createNode(title));
  return [...flattenMenu(menuTitle, children).commands.keys()];
}

it('builds ids from the path', () => {
  expect(listIds('File', ['Save', 'Save As…', ' Open  "a.txt" '])).toEqual([
    'file.save',
    'file.save-as',
    'file.open-a-txt',
  ]);
});

it('keeps the letters and marks of every script', () => {
  expect(listIds('ファイル', ['保存', 'E\u0301diter', 'सहेजें'])).toEqual([
    'ファイル.保存',
    'ファイル.éditer',
    'ファイル.सहेजें',
  ]);
});

it('gives duplicates a suffix that no title can produce', () => {
  expect(listIds('Syntax', ['C', 'C++', 'C 2', 'C~2', '→', '←'])).toEqual([
    'syntax.c',
    'syntax.c~2',
    'syntax.c-2',
    'syntax.c-2~2',
    'syntax.item',
    'syntax.item~2',
  ]);
});

it("maps an id to the backend's generation, index and title", () => {
  const { commands } = flattenMenu('File', [createNode('Save', { index: 12 })]);
  expect(commands.get('file.save').reference).toEqual({ generation: 7, index: 12, title: 'Save' });
});

it('disables the commands of a disabled menu', () => {
  const { commands } = flattenMenu('File', [createNode('Save')], { isEnabled: false });
  expect(commands.get('file.save').item.enabled).toBe(false);
});

it.each([
  [5000, false],
  [5001, true],
])('keeps 5,000 of %i commands, with isTruncated %s', (commandCount, isTruncated) => {
  const children = Array.from({ length: commandCount }, () => createNode('Page'));
  const menus = flattenMenu('Bookmarks', children);
  expect([menus.commands.size, menus.isTruncated]).toEqual([5000, isTruncated]);
});
