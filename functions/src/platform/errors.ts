import { HttpsError } from 'firebase-functions/https';

/** Reaches the app as a `BackendError` with the reason `refused` and this `refusalCode`. */
export class RefusalError extends HttpsError {
  constructor(readonly refusalCode: string) {
    super('failed-precondition', `The request was refused with refusalCode ${refusalCode}`, {
      reason: 'refused',
      refusalCode,
    });
  }
}

/** Reaches the app as a `BackendError` with the reason `unauthenticated`. */
export class UnauthenticatedError extends HttpsError {
  constructor(readonly refusalCode: string) {
    super('unauthenticated', `The caller was refused with refusalCode ${refusalCode}`, {
      reason: 'unauthenticated',
      refusalCode,
    });
  }
}
