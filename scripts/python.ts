// Runs the Python of the server's virtual environment in back-end/, on any operating system.
import { startPython, waitForSuccess } from './lib/commands';

await waitForSuccess(startPython(process.argv.slice(2)));
