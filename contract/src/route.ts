import type { z } from 'zod';

/** One HTTP route. The server registers it and the app calls it from this same description. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Answers without an access token. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Multipart text fields, followed by one file named `image`. */
  upload?: z.ZodObject;
  /** `'picture'` and `'zip'` are bytes; a route with no response answers 204. */
  response?: z.ZodType | 'picture' | 'zip';
}

export const route = <const R extends Route>(description: R): R => description;

type Part = 'params' | 'query' | 'body' | 'upload';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives, with defaults filled in. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteResponse<R extends Route> = R['response'] extends z.ZodType ? z.output<R['response']> : void;

export const routePath = ({ path }: Route, params: Record<string, unknown> = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
