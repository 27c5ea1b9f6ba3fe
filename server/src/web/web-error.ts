export type WebFailure = 'refused' | 'status' | 'too_large' | 'timeout' | 'unreachable';

export class WebError extends Error {
  constructor(
    readonly kind: WebFailure,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}
