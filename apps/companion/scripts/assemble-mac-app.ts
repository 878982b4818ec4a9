import { chmod, cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  COMPANION_DIRECTORY,
  EXECUTABLE_NAME,
  getAppLayout,
  SWIFT_PACKAGE_DIRECTORY,
  type RunTool,
} from './app-layout';
import { bundleCompanion } from './bundle-companion';
import { renderAppIcon } from './render-app-icon';

/** Compiles the Swift app and lays out the bundle. `extraEntries` become further scripts. */
export async function assembleMacApp(
  runTool: RunTool,
  appPath: string,
  extraEntries: Record<string, string>,
): Promise<void> {
  const buildArguments = ['build', '-c', 'release', '--package-path', SWIFT_PACKAGE_DIRECTORY];
  await runTool('swift', buildArguments);
  const binaryDirectory = (await runTool('swift', [...buildArguments, '--show-bin-path'])).trim();

  const layout = getAppLayout(appPath);
  await rm(appPath, { recursive: true, force: true });
  await cp(path.join(SWIFT_PACKAGE_DIRECTORY, 'Info.plist'), layout.infoPath);
  await cp(path.join(binaryDirectory, EXECUTABLE_NAME), layout.executablePath);
  await copyNode(runTool, layout.nodePath);
  await bundleCompanion(layout.scriptDirectory, {
    companion: path.join(COMPANION_DIRECTORY, 'src/main-macos.ts'),
    ...extraEntries,
  });
  await writeFile(
    layout.iconPath,
    await renderAppIcon(path.join(COMPANION_DIRECTORY, 'ui/public/icon.svg')),
  );
}

async function copyNode(runTool: RunTool, nodePath: string): Promise<void> {
  await cp(process.execPath, nodePath, { dereference: true });
  // Signing rewrites the file.
  await chmod(nodePath, 0o755);
  await runTool(nodePath, ['--version']).catch((cause: unknown) => {
    const message = `${process.execPath} does not run once copied, because it needs libraries beside it. Run this command with a Node from nodejs.org or nvm.`;
    throw new Error(message, { cause });
  });
}
