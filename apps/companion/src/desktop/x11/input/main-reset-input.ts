// Run by the input watchdog after the companion died. The argument is the display name.
import { XConnection } from '../connection/x-connection';
import { resetInput } from './reset-input';

const connection = await XConnection.open(process.argv[2] ?? '');
await resetInput(connection);
connection.close();
