import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import which from 'which';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulatorConfig';

/** Returns one message for each program that the emulators need and `PATH` lacks. */
export function listMissingPrerequisites(): string[] {
  const messages: string[] = [];
  // macOS has a `java` command even without a runtime, so this check runs it.
  if (spawnSync('java', ['-version']).status !== 0) {
    messages.push('Java is missing. The Firestore emulator needs Java 17 or later on PATH.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    messages.push('The Firebase CLI is missing. Run: npm install --global firebase-tools@14');
  }
  return messages;
}

async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns one message for each emulator port on which another process listens. */
export async function listPortConflicts(): Promise<string[]> {
  const messages: string[] = [];
  for (const port of Object.values(EMULATOR_PORTS)) {
    if (await isPortInUse(port)) messages.push(`Port ${port} is in use. Is npm run dev running?`);
  }
  return messages;
}
