import { BlockList } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

/** Containers, virtual machines and VPNs, which a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|utun|tun|tap|wg|tailscale)/i;

const privateRanges = new BlockList();
privateRanges.addSubnet('10.0.0.0', 8);
privateRanges.addSubnet('172.16.0.0', 12);
privateRanges.addSubnet('192.168.0.0', 16);

/** Picks this machine's address on the local network from the result of `os.networkInterfaces()`. */
export function chooseLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>) {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, entries = []]) => entries)
    .filter(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    )
    .map(({ address }) => address);
  const address = addresses.find((candidate) => privateRanges.check(candidate)) ?? addresses[0];
  if (!address)
    throw new Error("--lan found no network address: connect to the phone's network, or set LAN_ADDRESS.");
  return address;
}
