import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface ReceivedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Runs an HTTP server on loopback for the calling test file. It answers 404 for a path without a response. */
export function setUpLoopbackServer() {
  const requests: ReceivedRequest[] = [];
  const responses = new Map<string, { status: number; body: object }>();
  const server = createServer(async (request, response) => {
    const path = request.url ?? '';
    requests.push({ path, headers: request.headers, body: await text(request) });
    const { status, body } = responses.get(path) ?? { status: 404, body: {} };
    response
      .writeHead(status, { 'content-type': 'application/json', connection: 'close' })
      .end(JSON.stringify(body));
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    requests.length = 0;
    responses.clear();
  });
  afterAll(() => once(server.close(), 'close'));

  return {
    requests,
    getOrigin: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setResponse: (path: string, body: object, status = 200) =>
      void responses.set(path, { status, body }),
  };
}
