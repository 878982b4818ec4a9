import { createBrowserConfig } from '../browser/support/create-config';

export default createBrowserConfig({ testDir: import.meta.dirname, use: { deviceScaleFactor: 3 } });
