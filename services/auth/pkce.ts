import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

const TOKEN_BYTE_COUNT = 32;

export function createRandomToken(): string {
  const bytes = getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Resolves to the S256 challenge of RFC 7636. */
export async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
