import { createRunningWindow } from '../../../../../dev/fakes/client/scripted-host';
import { buildSearchIndex, searchWindows } from './window-search';

function createWindow(appName, title, overrides = {}) {
  return createRunningWindow({ appName, bundleId: appName, title, ...overrides });
}

function listCardTitles(windows, query = '') {
  return searchWindows(buildSearchIndex(windows), query).map((card) =>
    card.windows.map(({ title }) => title),
  );
}

it('groups windows by app in the order of their first window', () => {
  const windows = [
    createWindow('Notes', 'a'),
    createWindow('Mail', 'b'),
    createWindow('Notes', 'c'),
  ];

  expect(listCardTitles(windows)).toEqual([['a', 'c'], ['b']]);
});

it('keeps apps without a bundle id apart', () => {
  const windows = [
    createWindow('Notes', 'a', { bundleId: '' }),
    createWindow('Mail', 'b', { bundleId: '' }),
  ];

  expect(listCardTitles(windows)).toEqual([['a'], ['b']]);
});

it('puts an app that has just launched first', () => {
  const windows = [createWindow('Notes', 'a'), createWindow('Mail', 'b', { isJustLaunched: true })];

  expect(listCardTitles(windows)).toEqual([['b'], ['a']]);
});

it('splits an app with many windows into cards of four', () => {
  const windows = [...'abcde'].map((title) => createWindow('Notes', title));

  expect(listCardTitles(windows)).toEqual([['a', 'b', 'c', 'd'], ['e']]);
});

it('matches words from the app name and the title in any order', () => {
  const windows = [createWindow('Notes', 'Draft'), createWindow('Mail', 'Draft')];

  expect(searchWindows(buildSearchIndex(windows), 'draft mail')).toMatchObject([
    { firstWindow: { appName: 'Mail' } },
  ]);
});

it.each(['resume', 'RÉSUMÉ', '  résumé  '])('ignores case, accents and spaces in "%s"', (query) => {
  expect(
    listCardTitles([createWindow('Notes', 'Résumé'), createWindow('Mail', 'Inbox')], query),
  ).toEqual([['Résumé']]);
});

it('treats pattern characters as text', () => {
  expect(listCardTitles([createWindow('Notes', 'a.*'), createWindow('Mail', 'ab')], '.*')).toEqual([
    ['a.*'],
  ]);
});
