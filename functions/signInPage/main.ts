import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import {
  findEmailError,
  findPasswordError,
  normalizeEmail,
  type SignInMode,
} from '@/domain/account/credentials';
import type { SignInRequest } from '@/domain/account/signInRequest';
import { SIGN_IN_PAGE_TEXTS } from '@/locales/signInPageTexts';

import { createPageAuth, type ErrorKey, fetchCallbackUrl, getErrorKey } from './authClient';

function getElement<Element extends HTMLElement>(id: string): Element {
  return document.getElementById(id) as Element;
}

const form = getElement<HTMLFormElement>('form');
const emailInput = getElement<HTMLInputElement>('email');
const passwordInput = getElement<HTMLInputElement>('password');
const submitButton = getElement<HTMLButtonElement>('submitButton');
const returnLink = getElement<HTMLAnchorElement>('returnLink');
const cancelLink = getElement<HTMLAnchorElement>('cancelLink');

const request: SignInRequest = JSON.parse(decodeURIComponent(form.dataset.request ?? ''));
const texts = SIGN_IN_PAGE_TEXTS[request.language];
const auth = createPageAuth(form.dataset, request.language);
let mode: SignInMode = 'signIn';

function setText(id: string, text: string): void {
  getElement(id).textContent = text;
}

function setHeader({ title, message }: { title: string; message: string }): void {
  setText('title', title);
  setText('message', message);
  getElement('title').focus({ preventScroll: true });
}

function setFieldError(input: HTMLInputElement, errorKey: ErrorKey | undefined): void {
  setText(`${input.id}Error`, errorKey ? texts.errors[errorKey] : '');
  input.setAttribute('aria-invalid', String(errorKey !== undefined));
}

function clearMessages(): void {
  setFieldError(emailInput, undefined);
  setFieldError(passwordInput, undefined);
  setText('formError', '');
  setText('formSuccess', '');
}

function setMode(nextMode: SignInMode): void {
  mode = nextMode;
  clearMessages();
  setHeader(texts.modes[mode]);
  setText('passwordHint', mode === 'createAccount' ? texts.passwordHint : '');
  submitButton.textContent = texts.modes[mode].submit;
  passwordInput.autocomplete = mode === 'createAccount' ? 'new-password' : 'current-password';
  getElement('signInMode').setAttribute('aria-pressed', String(mode === 'signIn'));
  getElement('createAccountMode').setAttribute('aria-pressed', String(mode === 'createAccount'));
  getElement('modeSwitch').hidden = mode === 'resetPassword';
  getElement('passwordField').hidden = mode === 'resetPassword';
  getElement('backToSignIn').hidden = mode !== 'resetPassword';
  getElement('resetPasswordMode').hidden = mode !== 'signIn';
}

function togglePasswordVisibility(): void {
  const wasHidden = passwordInput.type === 'password';
  passwordInput.type = wasHidden ? 'text' : 'password';
  setText('passwordToggle', wasHidden ? texts.hidePassword : texts.showPassword);
}

async function requestPasswordReset(email: string): Promise<void> {
  await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
    // An unknown address gets the same answer as a known one.
    if (getErrorKey(error) !== 'wrongCredentials') throw error;
  });
  setText('formSuccess', texts.resetSent);
}

async function signInAndRedirect(email: string, password: string): Promise<void> {
  // The account exists already when an earlier attempt failed only at `fetchCallbackUrl`.
  const isNewAccount = mode === 'createAccount' && auth.currentUser?.email !== email;
  const authenticateUser = isNewAccount
    ? createUserWithEmailAndPassword
    : signInWithEmailAndPassword;
  await authenticateUser(auth, email, password);
  const callbackUrl = await fetchCallbackUrl(auth, form.action, request);

  // A browser may refuse to open an app without a tap, so the link repeats the redirect.
  returnLink.href = callbackUrl;
  returnLink.hidden = false;
  cancelLink.hidden = true;
  form.hidden = true;
  setHeader(texts.signedIn);
  location.replace(callbackUrl);
}

async function submitForm(event: SubmitEvent): Promise<void> {
  event.preventDefault();
  clearMessages();
  const email = normalizeEmail(emailInput.value);
  const emailError = findEmailError(email);
  const passwordError = findPasswordError(passwordInput.value, mode);
  setFieldError(emailInput, emailError);
  setFieldError(passwordInput, passwordError);
  if (emailError || passwordError) {
    const invalidInput = emailError ? emailInput : passwordInput;
    invalidInput.focus();
    return;
  }

  submitButton.disabled = true;
  try {
    if (mode === 'resetPassword') await requestPasswordReset(email);
    else await signInAndRedirect(email, passwordInput.value);
  } catch (error) {
    setText('formError', texts.errors[getErrorKey(error)]);
  } finally {
    submitButton.disabled = false;
  }
}

form.addEventListener('submit', submitForm);
emailInput.addEventListener('input', () => setFieldError(emailInput, undefined));
passwordInput.addEventListener('input', () => setFieldError(passwordInput, undefined));
getElement('signInMode').addEventListener('click', () => setMode('signIn'));
getElement('backToSignIn').addEventListener('click', () => setMode('signIn'));
getElement('createAccountMode').addEventListener('click', () => setMode('createAccount'));
getElement('resetPasswordMode').addEventListener('click', () => setMode('resetPassword'));
getElement('passwordToggle').addEventListener('click', togglePasswordVisibility);
// A callback without a code is a cancellation.
cancelLink.href = `${request.redirectUri}?state=${request.state}`;
// The buttons are disabled until their listeners exist.
form.querySelectorAll('button').forEach((button) => button.removeAttribute('disabled'));
