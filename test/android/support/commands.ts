import { spawnSync } from 'node:child_process';
import { PROJECT_ROOT } from './files';

const COMMAND_TIMEOUT_MS = 900_000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `command` from PATH and returns its standard output. Throws unless it exits with 0. */
export function runCommand(command, args, workingDirectory = PROJECT_ROOT) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    // Jest sets NODE_ENV to `test`, which would change how Babel compiles the app.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: COMMAND_TIMEOUT_MS,
  });
  if (error?.code === 'ENOENT') {
    throw new Error(`${command} is not on PATH. Install it; .ci/run lists the packages.`);
  }
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function runExpo(args, workingDirectory = PROJECT_ROOT) {
  return runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...args], workingDirectory);
}
