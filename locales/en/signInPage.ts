import { MIN_PASSWORD_LENGTH } from '@/domain/account/credentials';

export const signInPage = {
  modes: {
    signIn: {
      title: 'Sign in',
      message: 'Study on any device. First time here? Choose “New account”.',
      submit: 'Sign in',
    },
    createAccount: {
      title: 'Create a free account',
      message: 'Everything you have done so far moves into your account and stays there.',
      submit: 'Create account',
    },
    resetPassword: {
      title: 'Forgot your password?',
      message: 'We will email you a link to choose a new one.',
      submit: 'Send the link',
    },
  },
  signedIn: { title: 'You are signed in!', message: 'Taking you back to the app.' },
  invalidRequest: {
    title: 'This link is not valid',
    message: 'Open the Spor la Bac app and press “Sign in” again.',
  },
  haveAccount: 'I have an account',
  newAccount: 'New account',
  email: 'Email',
  password: 'Password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  showPassword: 'Show',
  hidePassword: 'Hide',
  forgotPassword: 'I forgot my password',
  backToSignIn: 'Back to sign-in',
  resetSent: 'If this address has an account, we have sent the link. Check your spam too.',
  returnToApp: 'Back to the app',
  cancel: 'Cancel',
  privacy:
    'We use your address only for your account. Other students never see it, and we send no advertising.',
  errors: {
    invalidEmail: 'Enter an address like name@example.com.',
    missingPassword: 'Enter your password.',
    weakPassword: `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
    wrongCredentials: 'The email or the password is wrong. Check them and try again.',
    emailInUse: 'This address already has an account. Choose “I have an account”.',
    accountDisabled: 'This account has been disabled.',
    tooManyAttempts: 'Too many attempts. Wait a few minutes or reset your password.',
    unreachable: 'Could not reach the server. Check your connection and try again.',
  },
};
