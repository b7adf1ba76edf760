import ipaddr from 'ipaddr.js';

const GROUPS_PER_IPV6_PREFIX = 4;

/** Returns the rate limit key of a client's IP address. An IPv6 client can use any address of its /64 network. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return 'parts' in parsedAddress
    ? parsedAddress.parts.slice(0, GROUPS_PER_IPV6_PREFIX).join(':')
    : parsedAddress.toString();
}
