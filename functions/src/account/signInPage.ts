import { createHash } from 'node:crypto';

import { onRequest } from 'firebase-functions/https';

import { SIGN_IN_PAGE_FUNCTION_NAME, signInRequestSchema } from '@/domain/account/signInRequest';
import { FUNCTIONS_REGION } from '@/domain/backend/callableContract';

import type { FunctionDefinition } from '../platform/functionDefinition';
import type { SignInSettings } from '../serverServices';
import { renderInvalidRequestPage, renderSignInPage } from './renderSignInPage';
import { ASSET_DIRECTORY, type InlineAssets, readInlineAssets } from './signInPageAssets';

function formatHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function getPageHeaders(
  { authEmulatorPort }: SignInSettings,
  assets: InlineAssets,
): Record<string, string> {
  const authOrigin = authEmulatorPort
    ? `http://*:${authEmulatorPort}`
    : 'https://identitytoolkit.googleapis.com';

  return {
    'Content-Security-Policy': [
      "default-src 'self'",
      `script-src ${formatHashSource(assets.script)}`,
      `style-src ${formatHashSource(assets.styleSheet)}`,
      'img-src data:',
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
        response.sendFile(query.asset, { root: ASSET_DIRECTORY, maxAge: '30d' }, () => {
          if (!response.headersSent) response.sendStatus(404);
        });
        return;
      }

      const assets = readInlineAssets();
      response.set(getPageHeaders(signInSettings, assets));
      const request = signInRequestSchema.safeParse(query).data;
      if (request && signInSettings.isRedirectAllowed(request.redirectUri)) {
        response.send(renderSignInPage(request, signInSettings, assets));
      } else {
        response.status(400).send(renderInvalidRequestPage(request?.language ?? 'ro', assets));
      }
    }),
};
