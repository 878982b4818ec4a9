import { createBrowserConfig } from './support/create-config';

export default createBrowserConfig({ testDir: import.meta.dirname });
