import { type ChildProcess, spawn } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  getEmulatorConfig,
} from '@/dev/emulatorConfig';
import { SIGN_IN_PAGE_FUNCTION_NAME } from '@/domain/account/signInRequest';
import { createFirebaseConnection } from '@/services/firebase/firebaseConnection';

import { watchFunctions } from '../functions/bundleFunctions';
import { listMissingPrerequisites, listPortConflicts } from './prerequisites';

const STATE_DIRECTORY = path.resolve('.emulators');
const CONFIG_PATH = path.join(STATE_DIRECTORY, 'firebase.json');
const PERSISTENCE_ARGUMENTS = ['--import', path.join(STATE_DIRECTORY, 'data'), '--export-on-exit'];
const CHILD_ENVIRONMENT = { ...process.env, ...EMULATOR_ENVIRONMENT };
const START_TIMEOUT_SECONDS = 300;
const POLL_INTERVAL_MS = 500;

type EmulatorOptions = {
  /** The shell command to run once the emulators are ready. */
  command: string;
  /** Additional environment variables for `command`. */
  environment?: Record<string, string>;
  bindAddress: string;
  isDataPersistent: boolean;
};

/** The Firebase CLI reads the bind address from a config file only. */
function writeConfig(host: string): void {
  const config = {
    firestore: { rules: path.resolve('firestore.rules') },
    functions: { source: '../dev/functions' },
    emulators: {
      auth: { host, port: EMULATOR_PORTS.authPort },
      firestore: { host, port: EMULATOR_PORTS.firestorePort },
      functions: { host, port: EMULATOR_PORTS.functionsPort },
      ui: { enabled: false },
      // Tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  writeFileSync(CONFIG_PATH, JSON.stringify(config, null, 2));
}

function startEmulators(isDataPersistent: boolean): ChildProcess {
  const cliArguments = [
    'emulators:start',
    `--project=${EMULATOR_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
    ...(isDataPersistent ? PERSISTENCE_ARGUMENTS : []),
  ];
  return spawn('firebase', cliArguments, {
    cwd: STATE_DIRECTORY,
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SECONDS),
    },
    stdio: ['ignore', 'inherit', 'inherit'],
    // Outside the terminal's process group, because a second SIGINT aborts the data export.
    detached: true,
  });
}

/** Resolves to true once a function responds, or to false after the timeout. */
async function waitUntilReady(): Promise<boolean> {
  const url = createFirebaseConnection(getEmulatorConfig()).getFunctionUrl(
    SIGN_IN_PAGE_FUNCTION_NAME,
  );
  const signal = AbortSignal.timeout(START_TIMEOUT_SECONDS * 1000);
  while (!signal.aborted) {
    const response = await fetch(url, { method: 'HEAD' }).catch(() => undefined);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

/** Runs `command` with the emulators, stops them, and exits with the command's exit code. */
export async function runWithEmulators({
  command,
  environment,
  bindAddress,
  isDataPersistent,
}: EmulatorOptions): Promise<void> {
  const problems = [...listMissingPrerequisites(), ...(await listPortConflicts())];
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }

  writeConfig(bindAddress);
  await watchFunctions({
    entryPoint: 'dev/functions/index.ts',
    outputDirectory: 'dev/functions/dist',
  });

  const emulatorProcess = startEmulators(isDataPersistent);
  let commandProcess: ChildProcess | undefined;

  function stopProcesses(): void {
    commandProcess?.kill();
    if (!emulatorProcess.killed) emulatorProcess.kill('SIGINT');
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopProcesses);
  emulatorProcess.on('exit', () => {
    stopProcesses();
    process.exit(commandProcess?.exitCode ?? 1);
  });

  if (!(await waitUntilReady())) {
    console.error(`The emulators did not start within ${START_TIMEOUT_SECONDS} seconds`);
    stopProcesses();
  }
  if (emulatorProcess.killed) return;

  commandProcess = spawn(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...CHILD_ENVIRONMENT, ...environment },
  });
  commandProcess.on('exit', stopProcesses);
}
