import ipaddr from 'ipaddr.js';

const PREFIX_GROUP_COUNT = 4;

/** An IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber controls a whole /64. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'invalid';
  const parsed = ipaddr.process(address);
  if (!(parsed instanceof ipaddr.IPv6)) return parsed.toString();
  const prefix = parsed.parts.slice(0, PREFIX_GROUP_COUNT).map((group) => group.toString(16));
  return `${prefix.join(':')}::/64`;
}
