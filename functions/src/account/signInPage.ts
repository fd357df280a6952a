import { createHash } from 'node:crypto';
import path from 'node:path';

import { onRequest } from 'firebase-functions/https';

import { SIGN_IN_PAGE_FUNCTION_NAME, signInRequestSchema } from '@/domain/account/signInRequest';
import { FUNCTIONS_REGION } from '@/domain/backend/callableContract';

import type { FunctionDefinition } from '../platform/functionDefinition';
import type { SignInSettings } from '../serverServices';
import { renderInvalidRequestPage, renderSignInPage, THEME_CSS } from './renderSignInPage';

/** The build writes the page's script, style sheet, fonts and logo beside the server bundle. */
const ASSET_OPTIONS = { root: path.join(__dirname, 'public'), maxAge: '10m' };

function getPageHeaders({ authEmulatorPort }: SignInSettings): Record<string, string> {
  const authOrigin = authEmulatorPort
    ? `http://*:${authEmulatorPort}`
    : 'https://identitytoolkit.googleapis.com';
  const themeHash = createHash('sha256').update(THEME_CSS).digest('base64');

  return {
    'Content-Security-Policy': [
      "default-src 'self'",
      `style-src 'self' 'sha256-${themeHash}'`,
      `connect-src 'self' ${authOrigin}`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'strict-origin',
  };
}

export const signInPage: FunctionDefinition = {
  name: SIGN_IN_PAGE_FUNCTION_NAME,
  createFunction: ({ signInSettings }) =>
    onRequest({ region: FUNCTIONS_REGION }, ({ method, query }, response) => {
      response.set('X-Content-Type-Options', 'nosniff');
      // The app checks that the page is reachable before it opens the browser.
      if (method === 'HEAD') {
        response.end();
        return;
      }
      if (typeof query.asset === 'string') {
        response.sendFile(query.asset, ASSET_OPTIONS, () => {
          if (!response.headersSent) response.sendStatus(404);
        });
        return;
      }

      response.set(getPageHeaders(signInSettings));
      const request = signInRequestSchema.safeParse(query).data;
      if (request && signInSettings.isRedirectAllowed(request.redirectUri)) {
        response.send(renderSignInPage(request, signInSettings));
      } else {
        response.status(400).send(renderInvalidRequestPage(request?.language ?? 'ro'));
      }
    }),
};
