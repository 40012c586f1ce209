import { once } from 'node:events';
import {
  createServer as createHttpServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import {
  connect,
  createServer as createTcpServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_HOST, PORTS } from '../../dev/config';

interface FunctionResponse {
  status: number;
  body: string;
}

/** Handles one request. `forward` sends it to the emulator; returning null cuts the connection. */
type Interceptor = (forward: () => Promise<FunctionResponse>) => Promise<FunctionResponse | null>;

async function listen(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Stands between one phone and the Functions and Firestore emulators, on loopback. */
export async function startFaultProxy({ roundTripMs = 0 } = {}) {
  const sockets = new Set<Socket>();
  const interceptors = new Map<string, Interceptor>();
  const requests: { name: string; data: { commands?: unknown[] } }[] = [];
  const blocked = { functions: false, firestore: false };
  const firestoreSockets = new Set<Socket>();
  const receivedChunks: Buffer[] = [];
  const oneWayMs = roundTripMs / 2;

  function track(socket: Socket, group: Set<Socket>): void {
    group.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => group.delete(socket));
  }

  async function handleCall(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await text(request);
    if (blocked.functions) return void response.destroy();
    const name = request.url!.split('/').at(-1)!;
    requests.push({ name, data: JSON.parse(body).data });
    const headers = {
      'content-type': 'application/json',
      authorization: request.headers.authorization ?? '',
    };
    async function forward(): Promise<FunctionResponse> {
      const upstream = await fetch(`http://${LOOPBACK_HOST}:${PORTS.functions}${request.url}`, {
        method: 'POST',
        headers,
        body,
      });
      return { status: upstream.status, body: await upstream.text() };
    }

    const intercept = interceptors.get(name) ?? forward;
    interceptors.delete(name);
    await sleep(oneWayMs);
    const result = await intercept(forward);
    await sleep(oneWayMs);
    if (result)
      response.writeHead(result.status, { 'content-type': 'application/json' }).end(result.body);
    else response.destroy();
  }

  function relay(source: Socket, target: Socket): void {
    track(source, firestoreSockets);
    source.setNoDelay();
    source.on('data', (chunk) => setTimeout(() => target.write(chunk), oneWayMs));
    source.on('close', () => target.destroy());
  }

  const functionsServer = createHttpServer((request, response) =>
    handleCall(request, response).catch(() => response.destroy()),
  );
  functionsServer.on('connection', (socket) => track(socket, sockets));
  const firestoreServer = createTcpServer((client) => {
    if (blocked.firestore) return void client.destroy();
    const upstream = connect(PORTS.firestore, LOOPBACK_HOST);
    relay(client, upstream);
    relay(upstream, client);
    upstream.on('data', (chunk) => receivedChunks.push(chunk));
  });

  /** Blocking a service also cuts its open connections. */
  function setBlocked(services: Partial<typeof blocked>): void {
    Object.assign(blocked, services);
    if (blocked.functions) sockets.forEach((socket) => socket.destroy());
    if (blocked.firestore) firestoreSockets.forEach((socket) => socket.destroy());
  }

  return {
    ports: { functions: await listen(functionsServer), firestore: await listen(firestoreServer) },
    setBlocked,
    /** Returns the calls of one function that have reached the proxy while it was not blocked. */
    getRequests: (name: string) =>
      requests.filter((request) => request.name === name).map(({ data }) => data),
    /** Counts the documents that Firestore has sent at or below `path`, by their names on the wire. */
    countDocuments: (path: string) =>
      Buffer.concat(receivedChunks).toString('latin1').split(`/documents${path}`).length - 1,
    interceptNext: (name: string, interceptor: Interceptor) =>
      void interceptors.set(name, interceptor),
    /** Fails the next call without forwarding it, and resolves to the function that delivers it late. */
    holdNext: (name: string) =>
      new Promise<() => Promise<FunctionResponse>>((resolve) => {
        interceptors.set(name, async (forward) => {
          resolve(forward);
          return null;
        });
      }),
    close(): void {
      setBlocked({ functions: true, firestore: true });
      functionsServer.close();
      firestoreServer.close();
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
