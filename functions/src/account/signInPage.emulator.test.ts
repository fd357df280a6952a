import { connectTestClient } from '@/test/emulator/testClient';

const REQUEST = {
  redirectUri: 'sporlabac://sign-in-callback',
  state: 's'.repeat(64),
  codeChallenge: 'c'.repeat(43),
  language: 'ro',
  themePreference: 'system',
};

async function fetchPage(parameters) {
  const { auth } = await connectTestClient();
  return fetch(`${await auth.getSignInPageUrl()}?${new URLSearchParams(parameters)}`);
}

it('renders in the requested language and theme', async () => {
  const response = await fetchPage({ ...REQUEST, language: 'en', themePreference: 'dark' });

  expect(await response.text()).toMatch(/<html lang="en" data-theme="dark">.*>Sign in<\/h1>/s);
});

it('lets the browser load resources only from the page’s origin', async () => {
  const response = await fetchPage(REQUEST);

  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'self'");
});

it('accepts the redirect of Expo Go on the development host', async () => {
  const response = await fetchPage({
    ...REQUEST,
    redirectUri: 'exp://127.0.0.1:8081/--/sign-in-callback',
  });

  expect(response.status).toBe(200);
});

it.each([
  { redirectUri: 'http://other.example:8081/sign-in-callback' },
  { codeChallenge: '' },
  { state: '<b>' },
])('shows no form for %j', async (parameters) => {
  const response = await fetchPage({ ...REQUEST, ...parameters });

  expect(response.status).toBe(400);
  expect(await response.text()).not.toContain('<form');
});

it.each(['unknown.js', '../index.js'])('does not serve the asset %s', async (asset) => {
  const response = await fetchPage({ asset });

  expect(response.status).toBe(404);
});
