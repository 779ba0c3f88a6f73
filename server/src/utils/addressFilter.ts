import { BlockList, isIPv6 } from 'node:net';

/** Returns a predicate that is true for an IP address within `allowedRanges` (addresses or CIDR ranges). */
export function createAddressFilter(allowedRanges: string[]): (address: string) => boolean {
  const allowList = new BlockList();
  for (const range of allowedRanges) {
    const [address = '', prefixLength] = range.split('/');
    if (prefixLength) allowList.addSubnet(address, Number(prefixLength), getFamily(address));
    else allowList.addAddress(address, getFamily(address));
  }
  return (address) => allowList.check(address, getFamily(address));
}

function getFamily(address: string): 'ipv4' | 'ipv6' {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}
