import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { WebError } from './web-error';

export const isPublicAddress = (address: string): boolean => ipaddr.process(address).range() === 'unicast';

const refusal = (host: string): WebError => new WebError('refused', `${host} is a private address`);

/** Node looks up no literal address, so those are checked before connecting. */
export function refusePrivateLiteral(url: URL): void {
  const address = url.hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(address) && !isPublicAddress(address)) throw refusal(url.host);
}

/** Checks the very addresses that the socket will use, so a name cannot change its answer after the check. */
export function guardedLookup(permits: (hostname: string, isPrivate: boolean) => boolean): LookupFunction {
  return (hostname, options, done) =>
    lookup(hostname, { ...options, all: true }, (error, addresses) => {
      if (error) return done(error, []);
      const isPrivate = addresses.some(({ address }) => !isPublicAddress(address));
      done(permits(hostname, isPrivate) ? null : refusal(hostname), addresses);
    });
}

/** A host that the operator named may be private, but may not turn private after answering as public. */
export function namedHostRule(): (hostname: string, isPrivate: boolean) => boolean {
  const seenPublic = new Set<string>();
  return (hostname, isPrivate) => {
    if (!isPrivate) seenPublic.add(hostname);
    return !isPrivate || !seenPublic.has(hostname);
  };
}
