import { cert, initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

/** The key file names the project, so the SDK never searches for default credentials. */
export function connectFirestore(serviceAccountKeyPath: string): Firestore {
  return getFirestore(initializeApp({ credential: cert(serviceAccountKeyPath) }));
}
