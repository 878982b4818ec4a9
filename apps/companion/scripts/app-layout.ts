import path from 'node:path';

export const EXECUTABLE_NAME = 'RemoteMac';
export const COMPANION_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const SWIFT_PACKAGE_DIRECTORY = path.join(COMPANION_DIRECTORY, 'macos');

/** AppDelegate.swift names the same paths. */
export function getAppLayout(appPath: string) {
  const contentsDirectory = path.join(appPath, 'Contents');
  return {
    infoPath: path.join(contentsDirectory, 'Info.plist'),
    executablePath: path.join(contentsDirectory, 'MacOS', EXECUTABLE_NAME),
    nodePath: path.join(contentsDirectory, 'Helpers', 'node'),
    iconPath: path.join(contentsDirectory, 'Resources', 'AppIcon.icns'),
    scriptDirectory: path.join(contentsDirectory, 'Resources', 'companion'),
  };
}

/** Resolves with the standard output. No shell is involved. */
export type RunTool = (file: string, args: string[]) => Promise<string>;
