import { fireEvent, screen } from '@testing-library/react-native';

import { createMenuItem } from '../../../../../dev/fakes/create-menu-item';
import { renderSession } from '../../../test/render-session';

const MENUS = {
  t: 'menu.items',
  isTruncated: false,
  items: [
    createMenuItem('File > Save', { shortcut: '⌘S' }),
    createMenuItem('File > Save All', { enabled: false }),
    createMenuItem('File > Revert To > Last Version'),
    createMenuItem('View > Line Numbers', { checked: true }),
  ],
};

async function renderPalette(reply = MENUS) {
  const setup = await renderSession({
    prepareHost: (host) => host.replies.set('menu.list', reply),
  });
  await setup.pressControl('Menus');
  const searchFor = (query) =>
    setup.applyChange(() => fireEvent.changeText(screen.getByLabelText('Search commands'), query));
  return { ...setup, searchFor };
}

it('shows a skeleton while loading', async () => {
  await renderPalette(null);
  expect(screen.getByLabelText('Loading menus')).toBeOnTheScreen();
});

it('says when the app has no menus', async () => {
  await renderPalette({ ...MENUS, items: [] });
  expect(screen.getByText('No menus')).toBeOnTheScreen();
});

it('offers to try again after a failure', async () => {
  const { host, pressControl } = await renderPalette({ t: 'error', code: 'TIMEOUT' });
  host.replies.set('menu.list', MENUS);
  await pressControl('Try again');
  expect(screen.getByText('File')).toBeOnTheScreen();
});

it('says when the list is truncated', async () => {
  await renderPalette({ ...MENUS, isTruncated: true });
  expect(screen.getByText(/more commands than/)).toBeOnTheScreen();
});

it('browses into a submenu and back', async () => {
  const { pressControl } = await renderPalette();
  await pressControl('File menu');
  await pressControl('Revert To menu');
  expect(screen.getByText('Last Version')).toBeOnTheScreen();
  await pressControl('Back to File');
  expect(screen.getByText('Save All')).toBeOnTheScreen();
});

it('shows the check mark of a command', async () => {
  const { pressControl } = await renderPalette();
  await pressControl('View menu');
  expect(screen.getByRole('button', { name: 'Line Numbers, checked, View' })).toBeOnTheScreen();
});

it('runs a command from the search and closes', async () => {
  const { host, searchFor, pressControl } = await renderPalette();
  await searchFor(' SAVE');
  await pressControl('Save, File, ⌘S');
  expect(host.listMessages('menu.run')).toMatchObject([{ id: 'File > Save' }]);
  expect(screen.queryByText('Editor menus')).toBeNull();
});

it('does not run a disabled command', async () => {
  const { host, searchFor, pressControl } = await renderPalette();
  await searchFor('save');
  await pressControl('Save All, File');
  expect(host.listMessages('menu.run')).toEqual([]);
});

it('says when nothing matches', async () => {
  const { searchFor } = await renderPalette();
  await searchFor('zebra');
  expect(screen.getByText('No matching commands')).toBeOnTheScreen();
});

it('explains a stale command and reads the menus again', async () => {
  const { host, searchFor, pressControl } = await renderPalette();
  host.replies.set('menu.run', { t: 'error', code: 'MENU_ITEM_STALE' });
  await searchFor('save');
  await pressControl('Save, File, ⌘S');
  expect(screen.getByText(/The menus have changed/)).toBeOnTheScreen();
  expect(host.listMessages('menu.list')).toHaveLength(2);
});

it('reopens from the cache with the recent command first, while it refreshes', async () => {
  const { host, searchFor, pressControl } = await renderPalette();
  await searchFor('last');
  await pressControl(/^Last Version/);
  host.replies.set('menu.list', null);
  await pressControl('Menus');
  expect(screen.getByText('Recent')).toBeOnTheScreen();
  expect(screen.getByText('File › Revert To')).toBeOnTheScreen();
  expect(host.listMessages('menu.list')).toHaveLength(2);
});

it('keeps the cached menus and warns when the refresh fails', async () => {
  const { host, pressControl } = await renderPalette();
  await pressControl('Close');
  host.replies.set('menu.list', { t: 'error', code: 'TIMEOUT' });
  await pressControl('Menus');
  expect(screen.getByText('These menus may be out of date.')).toBeOnTheScreen();
  expect(screen.getByText('File')).toBeOnTheScreen();
});
