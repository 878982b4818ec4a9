import { fileURLToPath } from 'node:url';

import { Command, InvalidArgumentError, Option } from 'commander';

import { DEFAULT_FIRST_PORT } from './ports';

export interface DevOptions {
  desktop: 'fake' | 'x11';
  paired: boolean;
  lan: boolean;
  port: number;
  dataDirectory: string;
}

const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../.dev-data', import.meta.url));
const MAX_FIRST_PORT = 65_531;

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_FIRST_PORT) {
    throw new InvalidArgumentError(`Expected a number from 0 to ${MAX_FIRST_PORT}.`);
  }
  return Number(text);
}

export function parseDevOptions(): DevOptions {
  const desktopOption = new Option(
    '--desktop <kind>',
    'drawn windows, or the real ones of $DISPLAY',
  );
  return new Command('npm run dev --')
    .description('Starts the companion and the phone preview. With DATABASE_URL, also diagnostics.')
    .addOption(desktopOption.choices(['fake', 'x11']).default('fake'))
    .option('--paired', 'pair the preview without a scan or an approval', false)
    .option('--lan', 'accept real phones on the private network', false)
    .option(
      '--port <number>',
      'the first of five ports; 0 selects free ones',
      parsePort,
      DEFAULT_FIRST_PORT,
    )
    .option('--data-directory <path>', 'where pairing and history are kept', DEFAULT_DATA_DIRECTORY)
    .parse()
    .opts<DevOptions>();
}
