import { listAllowedRedirectUris } from './redirectUris';

it('allows only the phone app when no web origin is set', () => {
  expect(listAllowedRedirectUris('')).toEqual(['sporlabac://sign-in-callback']);
});

it('accepts spaces and trailing slashes in the list of origins', () => {
  expect(listAllowedRedirectUris('https://a.example/, https://b.example ')).toEqual([
    'sporlabac://sign-in-callback',
    'https://a.example/sign-in-callback',
    'https://b.example/sign-in-callback',
  ]);
});
