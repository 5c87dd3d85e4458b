import type {IncomingHttpHeaders} from 'node:http';
import {isIPv6} from 'node:net';

interface CallerRequest {
  headers: IncomingHttpHeaders;
  socket: {remoteAddress?: string};
}

const IPV6_GROUP_COUNT = 8;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map(part => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...omittedGroups, ...tail].slice(0, 4).join(':')}::/64`;
}

/**
 * Returns the last X-Forwarded-For entry, which Google's front end appends. The client controls
 * the earlier entries, and so `request.ip`. An IPv6 caller is identified by its /64 network,
 * because one subscriber can use every address in it.
 */
export function getCallerAddress({headers, socket}: CallerRequest): string {
  const addresses = String(headers['x-forwarded-for'] ?? socket.remoteAddress);
  const address = addresses.slice(addresses.lastIndexOf(',') + 1).trim();
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
