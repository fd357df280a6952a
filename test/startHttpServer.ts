import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

type RecordedRequest = Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: string };

export type HttpServer = Awaited<ReturnType<typeof startHttpServer>>;

/** Starts a loopback server that records each request and sends the last `setResponse` as JSON. */
export async function startHttpServer() {
  const requests: RecordedRequest[] = [];
  let nextResponse: { status: number; body?: unknown } = { status: 500 };

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    response.writeHead(nextResponse.status, { Connection: 'close' });
    response.end(JSON.stringify(nextResponse.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setResponse(status: number, body?: unknown) {
      nextResponse = { status, body };
    },
    close: () => once(server.close(), 'close'),
  };
}
