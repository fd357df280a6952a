import { signInPage as en } from './en/signInPage';
import { signInPage as ro } from './ro/signInPage';

/** The server renders these texts, so they are not an i18next namespace of the app. */
export const SIGN_IN_PAGE_TEXTS: Record<'ro' | 'en', typeof ro> = { ro, en };
