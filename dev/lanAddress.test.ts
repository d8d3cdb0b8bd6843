import { expect, test } from 'vitest';
import { chooseLanAddress } from './lanAddress';

const createEntry = (address, overrides = {}) => ({ address, family: 'IPv4', internal: false, ...overrides });
const loopback = createEntry('127.0.0.1', { internal: true });

test.each([
  ['loopback', { lo: [loopback] }],
  ['IPv6', { eth0: [createEntry('fe80::1', { family: 'IPv6' })] }],
  ["Docker's bridge", { docker0: [createEntry('172.17.0.1')] }],
  ['a VPN', { utun3: [createEntry('10.8.0.2')] }],
  ['a public address', { eth0: [createEntry('203.0.113.7')] }],
])('prefers the Wi-Fi address to %s', (_name, interfaces) => {
  expect(chooseLanAddress({ ...interfaces, wlan0: [createEntry('192.168.1.20')] })).toBe('192.168.1.20');
});

test('uses a public address if there is no private one', () => {
  expect(chooseLanAddress({ lo: [loopback], eth0: [createEntry('203.0.113.7')] })).toBe('203.0.113.7');
});

test('says what to do on a machine with no network', () => {
  expect(() => chooseLanAddress({ lo: [loopback], eth0: [createEntry('169.254.3.4')] })).toThrow(
    'set LAN_ADDRESS',
  );
});
