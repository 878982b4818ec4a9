/** Always part of the page's title. On X11 it identifies the browser window that a phone must not see. */
export const COMPANION_WINDOW_TITLE = 'Remote Mac Companion';
