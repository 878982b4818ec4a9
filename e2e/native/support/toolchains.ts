import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './paths';

const KOTLIN_PREFIX =
  process.env.KOTLIN_PREFIX ?? path.join(REPOSITORY_DIRECTORY, '.toolchains/kotlin');

/** What activating the conda environment would set. */
export const KOTLIN_ENVIRONMENT = {
  CONDA_PREFIX: KOTLIN_PREFIX,
  JAVA_HOME: path.join(KOTLIN_PREFIX, 'lib/jvm'),
};

/** The default is where Debian's libokhttp-java installs OkHttp and Okio. */
export const OKHTTP_CLASSPATH =
  process.env.OKHTTP_CLASSPATH ?? '/usr/share/java/okhttp.jar:/usr/share/java/okio.jar';

export function getKotlinTool(name: 'kotlinc' | 'ktlint' | 'java'): string {
  return path.join(KOTLIN_PREFIX, 'bin', name);
}

export function listMissingToolchains(): string[] {
  const requirements = [
    {
      isInstalled: spawnSync('swift', ['--version']).status === 0,
      description: 'Swift 6: no working `swift` on PATH',
    },
    {
      isInstalled: existsSync(getKotlinTool('kotlinc')) && existsSync(getKotlinTool('ktlint')),
      description: `Kotlin and ktlint: not in ${KOTLIN_PREFIX} (set KOTLIN_PREFIX)`,
    },
    {
      isInstalled: OKHTTP_CLASSPATH.split(':').every((jarPath) => existsSync(jarPath)),
      description: `OkHttp: not at ${OKHTTP_CLASSPATH} (set OKHTTP_CLASSPATH)`,
    },
  ];
  return requirements
    .filter(({ isInstalled }) => !isInstalled)
    .map(({ description }) => description);
}
