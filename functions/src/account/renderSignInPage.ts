import { CREATE_SIGN_IN_CODE } from '@/domain/account/accountContracts';
import type { SignInRequest } from '@/domain/account/signInRequest';
import { SIGN_IN_PAGE_TEXTS } from '@/locales/signInPageTexts';

import type { SignInSettings } from '../serverServices';
import type { InlineAssets } from './signInPageAssets';

/** Both fields are enums, so they need no escaping. */
type Appearance = Pick<SignInRequest, 'language' | 'themePreference'>;

function renderDocument(
  { language, themePreference }: Appearance,
  assets: InlineAssets,
  content: string,
): string {
  return `<!doctype html>
    <html lang="${language}" data-theme="${themePreference}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Spor la Bac</title>
        <link rel="icon" href="${assets.logoUrl}">
        <style>${assets.styleSheet}</style>
      </head>
      <body>
        <main>
          <p class="wordmark"><img src="${assets.logoUrl}" alt="">Spor la Bac</p>
          ${content}
        </main>
      </body>
    </html>`;
}

function renderHeader({ title, message }: { title: string; message: string }): string {
  return `<header><h1 id="title" tabindex="-1">${title}</h1><p id="message">${message}</p></header>`;
}

export function renderInvalidRequestPage(
  language: Appearance['language'],
  assets: InlineAssets,
): string {
  const header = renderHeader(SIGN_IN_PAGE_TEXTS[language].invalidRequest);
  return renderDocument({ language, themePreference: 'system' }, assets, header);
}

export function renderSignInPage(
  request: SignInRequest,
  settings: SignInSettings,
  assets: InlineAssets,
): string {
  const texts = SIGN_IN_PAGE_TEXTS[request.language];
  return renderDocument(
    request,
    assets,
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
    <script>${assets.script}</script>`,
  );
}
