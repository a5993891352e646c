import { networkInterfaces } from 'node:os';
import type { Settings } from './settings';

const EVERY_ADDRESS = ['0.0.0.0', '::'];
// Containers, virtual machines and VPNs: no phone on the Wi-Fi reaches these.
const VIRTUAL_ADAPTER =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale|zt)/i;

/** This computer's addresses on its networks, the likeliest first. */
export function lanAddresses(adapters: ReturnType<typeof networkInterfaces>): string[] {
  return Object.entries(adapters)
    .flatMap(([name, addresses = []]) =>
      addresses
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => ({
          address,
          isUnlikely: VIRTUAL_ADAPTER.test(name) || address.startsWith('169.254.'),
        })),
    )
    .sort((one, other) => Number(one.isUnlikely) - Number(other.isUnlikely))
    .map(({ address }) => address);
}

/** Where a server with these settings answers, the likeliest first. */
export function ownUrls({ host, lan }: Settings, port: number): [string, ...string[]] {
  const [first = '127.0.0.1', ...others] = EVERY_ADDRESS.includes(host)
    ? lanAddresses(networkInterfaces())
    : [host];
  const urlOf = (name: string): string =>
    `${lan ? 'https' : 'http'}://${name.includes(':') ? `[${name}]` : name}:${port}`;
  return [urlOf(first), ...others.map(urlOf)];
}
