import { type Colors, DARK_COLORS, GRADIENTS, LIGHT_COLORS, SHADOWS } from '@/constants/theme';
import { CREATE_SIGN_IN_CODE } from '@/domain/account/accountContracts';
import type { SignInRequest } from '@/domain/account/signInRequest';
import { SIGN_IN_PAGE_TEXTS } from '@/locales/signInPageTexts';

import type { SignInSettings } from '../serverServices';

/** Both fields are enums, so they need no escaping. */
type Appearance = Pick<SignInRequest, 'language' | 'themePreference'>;

function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([token, color]) => `--${token}: ${color};`)
    .join(' ');
}

const DARK_DECLARATIONS = `color-scheme: dark; ${formatColorVariables(DARK_COLORS)}`;

export const THEME_CSS = `
  :root {
    ${formatColorVariables(LIGHT_COLORS)}
    --summaryGradient: linear-gradient(135deg, ${GRADIENTS.summary.join()});
    --primaryGradient: linear-gradient(135deg, ${GRADIENTS.primary.join()});
    --cardShadow: ${SHADOWS.card};
    --raisedShadow: ${SHADOWS.raised};
  }
  :root[data-theme='dark'] { ${DARK_DECLARATIONS} }
  @media (prefers-color-scheme: dark) { :root[data-theme='system'] { ${DARK_DECLARATIONS} } }
`;

function renderDocument({ language, themePreference }: Appearance, content: string): string {
  return `<!doctype html>
    <html lang="${language}" data-theme="${themePreference}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Spor la Bac</title>
        <link rel="icon" href="?asset=logo.png">
        <link rel="stylesheet" href="?asset=styles.css">
        <style>${THEME_CSS}</style>
      </head>
      <body>
        <main>
          <p class="wordmark"><img src="?asset=logo.png" alt="">Spor la Bac</p>
          ${content}
        </main>
      </body>
    </html>`;
}

function renderHeader({ title, message }: { title: string; message: string }): string {
  return `<header><h1 id="title" tabindex="-1">${title}</h1><p id="message">${message}</p></header>`;
}

export function renderInvalidRequestPage(language: Appearance['language']): string {
  const header = renderHeader(SIGN_IN_PAGE_TEXTS[language].invalidRequest);
  return renderDocument({ language, themePreference: 'system' }, header);
}

export function renderSignInPage(request: SignInRequest, settings: SignInSettings): string {
  const texts = SIGN_IN_PAGE_TEXTS[request.language];
  return renderDocument(
    request,
    `${renderHeader(texts.modes.signIn)}
    <form id="form" method="post" action="${CREATE_SIGN_IN_CODE.name}" novalidate
      data-request="${encodeURIComponent(JSON.stringify(request))}"
      data-api-key="${settings.getApiKey()}"
      data-auth-emulator-port="${settings.authEmulatorPort ?? ''}">
      <div id="modeSwitch" class="segments">
        <button id="signInMode" type="button" disabled aria-pressed="true">${texts.haveAccount}</button>
        <button id="createAccountMode" type="button" disabled aria-pressed="false">${texts.newAccount}</button>
      </div>
      <div class="field">
        <label for="email">${texts.email}</label>
        <input id="email" name="email" inputmode="email" autocomplete="username"
          autocapitalize="none" autocorrect="off" spellcheck="false" aria-describedby="emailError">
        <p id="emailError" class="fieldError" role="alert"></p>
      </div>
      <div id="passwordField" class="field">
        <label for="password">${texts.password}</label>
        <div class="passwordInput">
          <input id="password" name="password" type="password" autocomplete="current-password"
            autocapitalize="none" autocorrect="off" spellcheck="false"
            aria-describedby="passwordError passwordHint">
          <button id="passwordToggle" type="button" disabled>${texts.showPassword}</button>
        </div>
        <p id="passwordError" class="fieldError" role="alert"></p>
        <p id="passwordHint" class="caption"></p>
      </div>
      <p id="formError" class="notice error" role="alert"></p>
      <p id="formSuccess" class="notice success" role="status"></p>
      <button id="submitButton" class="primary" disabled>${texts.modes.signIn.submit}</button>
      <button id="resetPasswordMode" type="button" disabled>${texts.forgotPassword}</button>
      <button id="backToSignIn" type="button" disabled hidden>${texts.backToSignIn}</button>
    </form>
    <a id="returnLink" class="primary" hidden>${texts.returnToApp}</a>
    <a id="cancelLink">${texts.cancel}</a>
    <p class="caption footnote">${texts.privacy}</p>
    <script src="?asset=main.js"></script>`,
  );
}
