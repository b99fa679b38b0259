import { fork } from 'node:child_process';
import { join } from 'node:path';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');

// Runs `react-native start` until this process exits.
export function startPhoneBundler({ host, metroPort }) {
  const metroProcess = fork(
    join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    ['start', '--no-interactive', '--host', host, '--port', String(metroPort)],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit', 'ipc'] },
  );
  metroProcess.on('exit', exitCode => {
    if (exitCode) {
      console.error(
        `Metro for phones exited with code ${exitCode}; run "npx react-native start" to see why`,
      );
    }
  });
  process.on('exit', () => metroProcess.kill());
}
