// Runs a command while fresh emulators and the mail catcher are up.
import { runScript, startChild, waitForExitCode } from './childProcesses';
import { startBackend } from './startBackend';

void runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: runWithBackend.ts <command> [arguments]');
  await startBackend();
  return waitForExitCode(startChild(command, args, { stdio: 'inherit' }));
});
