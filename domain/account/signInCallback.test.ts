import { parseSignInCallback } from './signInCallback';

it.each([
  'sporlabac://sign-in-callback?code=c&state=s',
  'sporlabac://sign-in-callback/?code=c&state=s#',
  'exp://192.168.1.5:8081/--/sign-in-callback?state=s&code=c',
  'https://example.web.app/sign-in-callback?code=c&state=s',
])('reads the code and the state of %s', (url) => {
  expect(parseSignInCallback(url)).toEqual({ code: 'c', state: 's' });
});

it.each([null, 'sporlabac://profile?code=c&state=s', 'sporlabac://search?query=/sign-in-callback'])(
  'ignores %s',
  (url) => {
    expect(parseSignInCallback(url)).toBeUndefined();
  },
);
