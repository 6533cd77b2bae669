import { isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK = '127.0.0.1';
export const ALL_INTERFACES = '0.0.0.0';

const networkAddresses = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

/** The lines that say where to open the app, on this machine and from a phone. */
export function describeAddresses({ address, port }: AddressInfo): string[] {
  const origin = (host: string) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const isEverywhere = [ALL_INTERFACES, '::'].includes(address);
  const here = isEverywhere || address === LOOPBACK ? 'localhost' : address;
  const nearby = isEverywhere ? networkAddresses() : [];
  return [
    `Pacemark is running at ${origin(here)}/app/`,
    ...nearby.map((host) => `From a phone on the same network: ${origin(host)}`),
  ];
}
