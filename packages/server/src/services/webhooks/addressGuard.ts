// Which addresses a webhook may call: public ones by HTTPS, and the hosts that the operator allows.
import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { t, type Words } from '@vanward/shared';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';

export class ForbiddenAddress extends Error {
  constructor(readonly words: Words) {
    super(words());
  }
}

export type Resolve = (host: string) => Promise<LookupAddress[]>;

/** All IPv6 addresses outside this range are reserved. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

const lookups = new LRUCache<string, LookupAddress[]>({
  max: 1000,
  ttl: 10_000,
  fetchMethod: host => lookup(host, { all: true }),
});

/** A look-up holds one of Node's few helper threads, so a host's deliveries share one. */
const resolveHost: Resolve = host => lookups.forceFetch(host);

function isPublic({ address }: LookupAddress) {
  const parsed = ipaddr.parse(address);
  return (
    parsed.range() === 'unicast' &&
    (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6))
  );
}

const notPublic = () =>
  new ForbiddenAddress(() =>
    t(
      'That address is on a private network. Whoever runs the server can allow its host in WEBHOOK_ALLOW.'
    )
  );

/**
 * Gives the only IP addresses to which a connection may be made, so that a second look-up cannot lead elsewhere.
 * Rejects with `ForbiddenAddress`, or with the look-up's own error.
 */
export async function guardAddress(
  address: string,
  allowedHosts: string[],
  resolve = resolveHost
) {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !['https:', 'http:'].includes(url.protocol))
    throw new ForbiddenAddress(() =>
      t('Enter an address that starts with https://')
    );

  const host = url.hostname.replace(/^\[|\]$/g, '');
  const isAllowed = [host, url.hostname, url.host].some(name =>
    allowedHosts.includes(name)
  );
  if (!isAllowed && url.protocol !== 'https:')
    throw new ForbiddenAddress(() =>
      t('Enter an address that starts with https://')
    );
  if (!isAllowed && /(^|\.)localhost\.?$/.test(host)) throw notPublic();

  const family = isIP(host);
  const found = family ? [{ address: host, family }] : await resolve(host);
  if (!isAllowed && !found.every(isPublic)) throw notPublic();
  return found;
}
