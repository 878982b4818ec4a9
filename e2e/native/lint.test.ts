import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

import { REPOSITORY_DIRECTORY } from './support/paths';
import { runCommand } from './support/run-command';
import { getKotlinTool, KOTLIN_ENVIRONMENT } from './support/toolchains';

const options = { cwd: REPOSITORY_DIRECTORY, env: KOTLIN_ENVIRONMENT };

async function listSourceFiles(pattern) {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', pattern];
  const filePaths = (await runCommand('git', gitArguments, options))
    .split('\0')
    .filter((filePath) => filePath && existsSync(path.join(REPOSITORY_DIRECTORY, filePath)));
  expect(filePaths).not.toEqual([]);
  return filePaths;
}

it('parses every Swift file', async () => {
  // One at a time, because swiftc refuses two files of the same name.
  for (const filePath of await listSourceFiles('*.swift')) {
    await expect(runCommand('swiftc', ['-parse', filePath], options)).resolves.toBe('');
  }
});

it('finds no swift-format violation', async () => {
  const lintArguments = ['format', 'lint', '--strict', ...(await listSourceFiles('*.swift'))];
  await expect(runCommand('swift', lintArguments, options)).resolves.toBe('');
});

it('parses every Kotlin file and finds no ktlint violation', async () => {
  const lintArguments = ['--log-level=error', ...(await listSourceFiles('*.kt'))];
  await expect(runCommand(getKotlinTool('ktlint'), lintArguments, options)).resolves.toBe('');
});
