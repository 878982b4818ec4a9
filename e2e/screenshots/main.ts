import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { program } from 'commander';

program
  .name('npm run screenshots --')
  .description('Writes a PNG of every screen and state, and checks each with axe.')
  .argument('<directory>', 'where the files are written')
  .argument('[playwrightArguments...]', 'such as a file name or --grep TITLE')
  .allowUnknownOption()
  .action((directory: string, playwrightArguments: string[]) => {
    const configPath = path.join(import.meta.dirname, 'playwright.config.ts');
    const { status } = spawnSync(
      'npx',
      ['playwright', 'test', '--config', configPath, ...playwrightArguments],
      {
        stdio: 'inherit',
        // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
        env: {
          ...process.env,
          SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', directory),
        },
      },
    );
    process.exitCode = status ?? 1;
  })
  .parse();
