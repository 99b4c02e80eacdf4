import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** One IPv6 subscriber controls a whole /64, so all of its addresses count as one. */
function getIpv6Network(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}

/**
 * The caller's IP address, for rate limits. Each proxy appends its own peer to `X-Forwarded-For`,
 * so only the last `trustedProxyCount` entries cannot have been written by the caller.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const peerAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const entry = [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount) ?? peerAddress;

  const address = entry.trim().replace(/^::ffff:/, '');
  return isIPv6(address) ? getIpv6Network(address) : address;
}
