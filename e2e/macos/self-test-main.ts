// `npm run mac -- --self-test` bundles this file, and the Swift app starts it instead of the companion.
import { getDataDirectory } from '../../apps/companion/src/defaults';
import {
  createProcessContext,
  openBundledDesktop,
} from '../../apps/companion/src/macos/app-environment';
import { runSelfTest } from './self-test';

const context = createProcessContext();
try {
  const desktop = await openBundledDesktop(context, import.meta.dirname, getDataDirectory());
  await runSelfTest(context, desktop, console.error);
  await desktop.close();
} catch (error) {
  console.error('FAIL  the self-test could not run:', error);
}
// The app would start it again after any other status. The build script reads the report instead.
process.exit(0);
