import { BackendError } from '@/domain/backend/BackendError';
import { type AttemptSnapshot, itemAnswerSchema } from '@/domain/simulations/attemptSchemas';
import {
  applyAssessment,
  createAttempt,
  receiveSubmission,
} from '@/domain/simulations/attemptTransitions';
import { createAttemptResponse } from '@/domain/simulations/createAttemptResponse';
import { gradeAttempt } from '@/domain/simulations/gradeAttempt';
import type { Paper } from '@/domain/simulations/paper';
import {
  ASSESS_SIMULATION_ITEM,
  ATTEMPT_NOT_FOUND_CODE,
  GET_SIMULATION,
  START_SIMULATION,
  SUBMIT_SIMULATION,
} from '@/domain/simulations/simulationContracts';

import { TEST_NOW_MS, type TestServices } from './createTestServices';
import { ATTEMPT_ID } from './simulationFixtures';
import { TEST_USER_ID } from './syncDevice';

/** Runs the real transitions in memory, for one attempt at `paper` with the id `ATTEMPT_ID`. */
export class FakeSimulationServer {
  nowMs = TEST_NOW_MS;
  snapshot: AttemptSnapshot | undefined;

  constructor(private readonly paper: Paper) {}

  connectDevice(services: TestServices) {
    const { functionsClient } = services;
    const { documentsByPath } = services.remoteStore;
    const { sections } = this.paper;

    const storeSnapshot = (snapshot: AttemptSnapshot) => {
      if (snapshot !== this.snapshot) {
        const attempt = { ...snapshot.attempt, version: snapshot.attempt.version + 1 };
        this.snapshot = { ...snapshot, attempt };
        documentsByPath.set(`users/${TEST_USER_ID}/simulationAttempts/${ATTEMPT_ID}`, attempt);
      }
      return createAttemptResponse(this.getSnapshot(), this.paper, this.nowMs);
    };

    functionsClient.setHandler(START_SIMULATION, () =>
      storeSnapshot(this.snapshot ?? createAttempt(ATTEMPT_ID, this.paper, this.nowMs)),
    );
    functionsClient.setHandler(GET_SIMULATION, () => storeSnapshot(this.getSnapshot()));
    functionsClient.setHandler(ASSESS_SIMULATION_ITEM, (input) =>
      storeSnapshot(applyAssessment(this.getSnapshot(), sections, input)),
    );
    functionsClient.setHandler(SUBMIT_SIMULATION, (input) => {
      const autosavedAnswers = [...documentsByPath]
        .filter(([path]) => path.includes('/simulationAnswers/'))
        .map(([, fields]) => itemAnswerSchema.parse(fields));
      const submission = { ...input, answers: [...input.answers, ...autosavedAnswers] };
      const submitted = receiveSubmission(this.getSnapshot(), sections, submission, this.nowMs);
      return storeSnapshot(gradeAttempt(submitted, sections));
    });
    return services;
  }

  private getSnapshot() {
    if (!this.snapshot) throw new BackendError('refused', { refusalCode: ATTEMPT_NOT_FOUND_CODE });
    return this.snapshot;
  }
}
