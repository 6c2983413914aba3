/** The app's store and sync without screens, in Node, against the real server. */
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createStore } from '../../src/store/createStore';
import { selectJobs } from '../../src/store/jobSelectors';
import { resumeApp } from '../../src/store/resumeApp';
import { signIn } from '../../src/store/sessionThunks';
import { createTestServices } from '../../test/testServices';
import { API_URL } from './environment';
import type { Owner } from './owner';
import { START_TIME, toInstant } from './sampleData';

export type Network = 'online' | 'offline' | 'losesRequests' | 'losesResponses';

/** A write that the server answered with success, whether or not the phone heard it. */
export interface AcceptedWrite {
  method: string;
  path: string;
  body: string;
}

const FORWARDED_HEADERS = ['authorization', 'content-type', 'idempotency-key'];

const forwardRequest = async (request: IncomingMessage) => {
  const { method = 'GET', url: path = '/' } = request;
  const body = await text(request);
  const response = await fetch(API_URL + path, {
    method,
    body: body || undefined,
    headers: Object.entries(request.headers)
      .filter(([name]) => FORWARDED_HEADERS.includes(name))
      .map(([name, value]): [string, string] => [name, String(value)]),
  });
  return { method, path, body, response };
};

export const startHeadlessPhone = async (
  owner: Owner,
  onWrite?: (write: AcceptedWrite) => void,
) => {
  let network: Network = 'online';
  const proxy = createServer(async (request, reply) => {
    if (network === 'losesRequests') {
      return reply.destroy();
    }
    const { response, ...write } = await forwardRequest(request);
    if (write.method !== 'GET' && response.ok) {
      onWrite?.(write);
    }
    const responseBody = await response.text();
    return network === 'losesResponses'
      ? reply.destroy()
      : reply.writeHead(response.status).end(responseBody);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const services = createTestServices({
    apiUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
  });
  services.phone.now = Date.parse(toInstant(START_TIME));
  services.phone.setConnected(true);
  let store = await createStore(services);
  await store.dispatch(signIn(owner.session));

  const waitUntilIdle = () =>
    store.dispatch(
      async (_dispatch, _getState, { syncEngine, persistence }) => {
        await syncEngine.synchronize();
        await persistence.save();
      },
    );

  return {
    get store() {
      return store;
    },
    waitUntilIdle,
    listJobs: () => selectJobs(store.getState()),
    resume: () => store.dispatch(resumeApp()),
    setNetwork(newNetwork: Network) {
      network = newNetwork;
      services.phone.setConnected(network !== 'offline');
    },
    async restart() {
      services.phone.setConnected(false);
      await waitUntilIdle();
      store = await createStore(services);
      services.phone.setConnected(network !== 'offline');
    },
    async stop() {
      services.phone.setConnected(false);
      await waitUntilIdle();
      proxy.close();
    },
  };
};

export type HeadlessPhone = Awaited<ReturnType<typeof startHeadlessPhone>>;
