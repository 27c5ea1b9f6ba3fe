import {
  ErrorBody,
  refreshSession,
  routePath,
  type ErrorCode,
  type Route,
  type RouteInput,
  type RouteResponse,
  type Session,
} from '@outfit/contract';
import { isAxiosError, create, type AxiosRequestConfig } from 'axios';
import { serverAddress } from './serverAddress';
import { currentSession, restoreSession, setSession } from './session';

export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline',
    readonly status?: number,
    readonly retryAfterMs?: number,
  ) {
    super(code);
  }

  /** Whether the same request may succeed later. */
  get retryable(): boolean {
    return this.status === undefined || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** The translation key that explains a failure. */
export const errorKey = (error: unknown): string =>
  `errors.${error instanceof RequestError ? error.code : 'internal'}`;

const http = create({ timeout: 60_000 });

async function send<T>(config: AxiosRequestConfig, accessToken?: string): Promise<T> {
  const headers = { ...config.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) };
  try {
    return (await http.request<T>({ ...config, baseURL: serverAddress(), allowAbsoluteUrls: false, headers }))
      .data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (!error.response) throw new RequestError('offline');
    const { data, status, headers } = error.response;
    const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
    throw new RequestError(
      ErrorBody.safeParse(data).data?.code ?? (status === 413 ? 'too_large' : 'internal'),
      status,
      retryAfterMs,
    );
  }
}

const isUnauthorized = (error: unknown): boolean => error instanceof RequestError && error.status === 401;

const REFRESH_TIMEOUT_MS = 15_000;

let renewal: Promise<void> | undefined;

async function exchangeRefreshToken(refusedToken: string): Promise<void> {
  // Another tab may have renewed the tokens already.
  await restoreSession();
  const session = currentSession();
  if (session?.accessToken !== refusedToken) return;
  const exchange = (): Promise<Session> =>
    call(refreshSession, { body: { refreshToken: session.refreshToken } }, { timeout: REFRESH_TIMEOUT_MS });
  const renewed = await exchange()
    // The answer may have been lost with the token already spent, which the server forgives only briefly.
    .catch((error: unknown) =>
      error instanceof RequestError && !error.status ? exchange() : Promise.reject(error),
    )
    .catch((error: unknown) => (isUnauthorized(error) ? null : Promise.reject(error)));
  if (currentSession()?.refreshToken === session.refreshToken) await setSession(renewed);
}

/** A refresh token is single-use, so all callers that meet a 401 share one exchange. */
function renewSession(refusedToken: string): Promise<void> {
  return (renewal ??= exchangeRefreshToken(refusedToken).finally(() => (renewal = undefined)));
}

/** A request as the signed-in user. After a 401 it renews the tokens once, or signs out if that is refused. */
export async function request<T>(config: AxiosRequestConfig): Promise<T> {
  const userId = currentSession()?.userId;
  // Checked at each step, so that nothing is sent for, or delivered to, an account that has left the device.
  const ownToken = (): string => {
    const session = currentSession();
    if (!session || session.userId !== userId) throw new RequestError('unauthorized', 401);
    return session.accessToken;
  };
  const accessToken = ownToken();
  const answer = await send<T>(config, accessToken).catch(async (error: unknown) => {
    if (!isUnauthorized(error)) throw error;
    await renewSession(accessToken);
    return send<T>(config, ownToken());
  });
  ownToken();
  return answer;
}

/** A browser's Blob, or a file on a phone. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface CallOptions extends Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'> {
  image?: UploadFile;
}

function uploadForm(fields: object, image?: UploadFile): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, String(value));
  if (image) form.append('image', image as Blob);
  return form;
}

/** Calls one route of the contract. */
export function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { image, ...options }: CallOptions = {},
): Promise<RouteResponse<R>> {
  const { params, query, body, upload } = input as {
    params?: Record<string, unknown>;
    query?: object;
    body?: unknown;
    upload?: object;
  };
  const config: AxiosRequestConfig = {
    ...options,
    method: route.method,
    url: routePath(route, params),
    params: query,
    ...(upload
      ? { data: uploadForm(upload, image), headers: { 'Content-Type': 'multipart/form-data' } }
      : { data: body }),
  };
  return route.public ? send(config) : request(config);
}
