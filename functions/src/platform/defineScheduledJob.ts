import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/domain/backend/callableContract';

import type { ServerServices } from '../serverServices';
import type { FunctionDefinition } from './functionDefinition';

const JOB_OPTIONS = { region: FUNCTIONS_REGION, timeZone: 'Europe/Bucharest', timeoutSeconds: 540 };

type Job = (services: ServerServices) => Promise<void>;

/** `schedule` is in Cloud Scheduler syntax. The emulator ignores it, so tests call `runJob`. */
export function defineScheduledJob(
  { name, schedule }: { name: string; schedule: string },
  runJob: Job,
): FunctionDefinition & { runJob: Job } {
  return {
    name,
    runJob,
    createFunction: (services) => onSchedule({ ...JOB_OPTIONS, schedule }, () => runJob(services)),
  };
}
