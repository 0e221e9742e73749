import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address or the IPv6 /64 prefix, since one client controls a whole prefix. */
export function getClientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
