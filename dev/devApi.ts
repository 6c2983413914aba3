import type { Schemas } from '../src/services/api/models';

export interface SentMessage {
  channel: 'sms' | 'email' | 'push';
  to: string;
  subject: string | null;
  body: string;
  html: string | null;
}

export interface DemoData {
  logins: { label: string; destination: string }[];
  sampleAddresses: string[];
}

/** A client of the dev server, for the panel and the end-to-end tests. */
export const createDevApi = (apiUrl: string, token?: string | null) => {
  const sendRequest = async <Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> => {
    const response = await fetch(apiUrl + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Body);
  };

  /** Oldest first. */
  const listMessages = async (to?: string) => {
    const query = to ? `?to=${encodeURIComponent(to)}` : '';
    return (
      await sendRequest<{ items: SentMessage[] }>(
        'GET',
        `/dev/messages${query}`,
      )
    ).items;
  };

  const readSignInCode = async (destination: string) => {
    const messages = await listMessages(destination);
    const code = messages.at(-1)?.body.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error(
        `The last message to destination=${destination} has no code`,
      );
    }
    return code;
  };

  const createSession = async (destination: string) => {
    await sendRequest('POST', '/auth/code', { destination });
    const code = await readSignInCode(destination);
    return sendRequest<Schemas['VerifyResponse']>('POST', '/auth/verify', {
      destination,
      code,
    });
  };

  return {
    get: <Body>(path: string) => sendRequest<Body>('GET', path),
    post: <Body>(path: string, body?: object) =>
      sendRequest<Body>('POST', path, body),
    put: <Body>(path: string, body?: object) =>
      sendRequest<Body>('PUT', path, body),
    patch: <Body>(path: string, body?: object) =>
      sendRequest<Body>('PATCH', path, body),
    delete: <Body>(path: string) => sendRequest<Body>('DELETE', path),
    listMessages,
    readSignInCode,
    createSession,
  };
};

export type DevApi = ReturnType<typeof createDevApi>;
