import { MIN_PASSWORD_LENGTH } from '@/domain/account/credentials';

export const signInPage = {
  modes: {
    signIn: {
      title: 'Intră în cont',
      message: 'Învață pe orice dispozitiv. Ești aici prima dată? Alege „Cont nou”.',
      submit: 'Intră în cont',
    },
    createAccount: {
      title: 'Fă-ți cont gratuit',
      message: 'Tot ce ai lucrat până acum trece în contul tău și rămâne acolo.',
      submit: 'Creează contul',
    },
    resetPassword: {
      title: 'Ai uitat parola?',
      message: 'Îți trimitem pe e-mail un link cu care alegi una nouă.',
      submit: 'Trimite linkul',
    },
  },
  signedIn: { title: 'Gata, ai intrat în cont!', message: 'Te ducem înapoi în aplicație.' },
  invalidRequest: {
    title: 'Linkul nu este valabil',
    message: 'Deschide aplicația Spor la Bac și apasă din nou „Intră în cont”.',
  },
  haveAccount: 'Am cont',
  newAccount: 'Cont nou',
  email: 'E-mail',
  password: 'Parolă',
  passwordHint: `Cel puțin ${MIN_PASSWORD_LENGTH} caractere.`,
  showPassword: 'Arată',
  hidePassword: 'Ascunde',
  forgotPassword: 'Am uitat parola',
  backToSignIn: 'Înapoi la conectare',
  resetSent: 'Dacă există un cont cu această adresă, ți-am trimis linkul. Caută și în Spam.',
  returnToApp: 'Înapoi în aplicație',
  cancel: 'Renunță',
  privacy: 'Folosim adresa ta doar pentru cont. Nu o arătăm altor elevi și nu trimitem reclame.',
  errors: {
    invalidEmail: 'Scrie o adresă de forma nume@exemplu.ro.',
    missingPassword: 'Scrie parola.',
    weakPassword: `Alege o parolă de cel puțin ${MIN_PASSWORD_LENGTH} caractere.`,
    wrongCredentials: 'E-mailul sau parola nu se potrivesc. Verifică-le și încearcă din nou.',
    emailInUse: 'Există deja un cont cu această adresă. Alege „Am cont”.',
    accountDisabled: 'Acest cont a fost dezactivat.',
    tooManyAttempts: 'Prea multe încercări. Așteaptă câteva minute sau schimbă parola.',
    unreachable: 'Nu am putut contacta serverul. Verifică internetul și încearcă din nou.',
  },
};
