import { AwsClient } from 'aws4fetch';

import type { ObjectStore } from './objectStore';

const UPLOAD_URL_LIFETIME_SECONDS = 5 * 60;
const REQUEST_TIMEOUT_MS = 120_000;
const RETRY_COUNT = 2;

export type S3Settings = {
  /** Such as https://s3.example.com/bucket or https://bucket.s3.example.com. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export function createS3ObjectStore(getSettings: () => S3Settings): ObjectStore {
  function createClient(): AwsClient {
    return new AwsClient({ ...getSettings(), service: 's3', retries: RETRY_COUNT });
  }

  function buildUrl(key: string, query: Record<string, string> = {}): string {
    const path = key.split('/').map(encodeURIComponent).join('/');
    const url = new URL(`${getSettings().bucketUrl.replace(/\/+$/, '')}/${path}`);
    url.search = new URLSearchParams(query).toString();
    return url.href;
  }

  /** Resolves to null for status 404, and rejects for any other failure. */
  async function sendRequest(url: string, init: RequestInit): Promise<Response | null> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await createClient().fetch(url, { ...init, signal });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`${init.method} ${url} returned status ${response.status}`);
    return response;
  }

  async function signUrl(key: string, lifetimeSeconds: number, init: RequestInit): Promise<string> {
    const url = buildUrl(key, { 'X-Amz-Expires': String(lifetimeSeconds) });
    // Without `allHeaders`, the signature would omit Content-Length and Content-Type.
    const aws = { signQuery: true, allHeaders: true };
    return (await createClient().sign(url, { ...init, aws })).url;
  }

  async function deleteObject(key: string): Promise<void> {
    await sendRequest(buildUrl(key), { method: 'DELETE' });
  }

  async function deleteObjects(prefix: string): Promise<void> {
    const listUrl = buildUrl('', { 'list-type': '2', prefix, 'max-keys': '50' });
    const response = await sendRequest(listUrl, { method: 'GET' });
    if (!response) throw new Error(`No bucket exists at ${listUrl}`);

    // The app's keys have no characters that XML escapes.
    const listing = await response.text();
    const keys = listing.match(/(?<=<Key>)[^<]+/g) ?? [];
    await Promise.all(keys.map(deleteObject));
    if (listing.includes('<IsTruncated>true</IsTruncated>')) await deleteObjects(prefix);
  }

  return {
    deleteObject,
    deleteObjects,
    async getObject(key) {
      const response = await sendRequest(buildUrl(key), { method: 'GET' });
      return response && new Uint8Array(await response.arrayBuffer());
    },
    async putObject(key, body, contentType) {
      const headers = { 'Content-Type': contentType };
      const response = await sendRequest(buildUrl(key), { method: 'PUT', headers, body });
      if (!response) throw new Error(`No bucket exists at ${buildUrl('')}`);
    },
    getUploadUrl(key, { contentType, byteCount }) {
      const headers = { 'Content-Type': contentType, 'Content-Length': String(byteCount) };
      return signUrl(key, UPLOAD_URL_LIFETIME_SECONDS, { method: 'PUT', headers });
    },
    async getDownloadUrl(key, lifetimeSeconds) {
      const response = await sendRequest(buildUrl(key), { method: 'HEAD' });
      return response && signUrl(key, lifetimeSeconds, { method: 'GET' });
    },
  };
}
