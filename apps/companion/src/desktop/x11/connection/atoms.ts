const ATOM_NAMES = [
  'ATOM',
  'CARDINAL',
  'CLIPBOARD',
  'INCR',
  'INTEGER',
  'RESOURCE_MANAGER',
  'STRING',
  'TARGETS',
  'TIMESTAMP',
  'UTF8_STRING',
  'WM_CLASS',
  'WM_NAME',
  'WM_PROTOCOLS',
  'WM_TRANSIENT_FOR',
  '_GTK_FRAME_EXTENTS',
  '_NET_ACTIVE_WINDOW',
  '_NET_CLIENT_LIST',
  '_NET_FRAME_EXTENTS',
  '_NET_MOVERESIZE_WINDOW',
  '_NET_SUPPORTING_WM_CHECK',
  '_NET_WM_ICON',
  '_NET_WM_NAME',
  '_NET_WM_PING',
  '_NET_WM_STATE',
  '_NET_WM_STATE_FULLSCREEN',
  '_NET_WM_STATE_MAXIMIZED_HORZ',
  '_NET_WM_STATE_MAXIMIZED_VERT',
  '_NET_WM_WINDOW_TYPE',
  '_NET_WM_WINDOW_TYPE_DIALOG',
  '_NET_WM_WINDOW_TYPE_NORMAL',
  '_NET_WORKAREA',
  '_REMOTE_MAC_KEYCODES',
  '_REMOTE_MAC_TRANSFER',
  'text/plain;charset=utf-8',
] as const;

export type AtomName = (typeof ATOM_NAMES)[number];

/** Interns every atom that the backend uses, and returns a synchronous lookup. */
export async function internAtoms(
  internAtom: (name: string) => Promise<number>,
): Promise<(name: AtomName) => number> {
  const atoms = await Promise.all(ATOM_NAMES.map(internAtom));
  return (name) => atoms[ATOM_NAMES.indexOf(name)] ?? 0;
}
