import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address whole, and the /64 prefix of an IPv6 one, which one subscriber owns. */
export function getClientAddress(request: Pick<Request, 'ip'>): string {
  if (request.ip === undefined || !ipaddr.isValid(request.ip)) {
    return 'unknown';
  }
  return ipaddr.process(request.ip).toByteArray().slice(0, 8).join('.');
}
