import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../config';

const REQUIRED_COMMANDS = [
  { command: 'java', flag: '-version', name: 'Java' },
  { command: 'firebase', flag: '--version', name: 'The Firebase CLI' },
];

export function checkCommands(): void {
  for (const { command, flag, name } of REQUIRED_COMMANDS) {
    if (spawnSync(command, [flag]).status !== 0) {
      throw new Error(
        `${name} is missing: "${command} ${flag}" failed. README.md lists the prerequisites.`,
      );
    }
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function checkPorts(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}
