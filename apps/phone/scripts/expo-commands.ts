export type PhonePlatform = 'ios' | 'android';

export interface BuildOptions {
  release: boolean;
  device?: string;
}

const RELEASE_ARGUMENTS: Record<PhonePlatform, string[]> = {
  ios: ['--configuration', 'Release', '--no-bundler'],
  android: ['--variant', 'release', '--no-bundler'],
};

/** Returns the arguments of each Expo CLI call, in order. */
export function listExpoCommands(platform: PhonePlatform, options: BuildOptions): string[][] {
  const releaseArguments = options.release ? RELEASE_ARGUMENTS[platform] : [];
  const deviceArguments = options.device ? ['--device', options.device] : ['--device'];
  return [
    // `expo run` keeps an existing native project, and would ignore a changed bundle id or team.
    ['prebuild', '--platform', platform],
    [`run:${platform}`, ...releaseArguments, ...deviceArguments],
  ];
}
