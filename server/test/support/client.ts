import { randomUUID } from 'node:crypto';
import { type Route, type RouteInput, type RouteResponse, routePath } from '@outfit/contract';

export type CallInput<R extends Route> = Partial<RouteInput<R>> & { image?: Uint8Array };

export interface Client {
  /** The raw response, whatever its status. */
  send<R extends Route>(route: R, input?: CallInput<R>): Promise<Response>;
  /** The answer. A refusal rejects with `{ status, code, message }`. */
  call<R extends Route>(route: R, input?: CallInput<R>): Promise<RouteResponse<R>>;
}

export interface TestUser extends Client {
  userId: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

function toForm(fields: Record<string, unknown>, image: Uint8Array) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, String(value));
  form.append('image', new Blob([image as Uint8Array<ArrayBuffer>]), 'photo');
  return form;
}

export function createClient(url: string, accessToken?: string): Client {
  const send: Client['send'] = (route, input) => {
    const { params, query = {}, body, upload = {}, image } = (input ?? {}) as Record<string, any>;
    const search = new URLSearchParams(
      Object.entries<string>(query).filter(([, value]) => value !== undefined),
    );
    return fetch(`${url}${routePath(route, params)}?${search}`, {
      method: route.method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: image ? toForm(upload, image) : JSON.stringify(body),
    });
  };
  const call: Client['call'] = async (route, input) => {
    const response = await send(route, input);
    const answer: any = response.status === 204 ? undefined : await response.json();
    if (response.ok) return answer;
    throw Object.assign(new Error(answer.message), { status: response.status, code: answer.code });
  };
  return { send, call };
}

export const newAddress = () => `${randomUUID().replace(/\d/g, 'x')}@example.com`;

/** Signs in by e-mail, as a user does. `readCode` finds the code on the server's terminal or in its mail. */
export async function signInByEmail(
  url: string,
  readCode: (email: string) => Promise<string>,
  email = newAddress(),
): Promise<TestUser> {
  const post = async (path: string, body: object) => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response.json() as Promise<any>;
  };
  await post('/auth/email', { email });
  const session = await post('/auth/session', { provider: 'email', email, code: await readCode(email) });
  return { ...session, email, ...createClient(url, session.accessToken) };
}

export const codeIn = (lines: string[], email: string): string | undefined =>
  lines
    .findLast((line) => line.includes(email))
    ?.replace(email, '')
    .match(/\b\d{6}\b/)?.[0];
