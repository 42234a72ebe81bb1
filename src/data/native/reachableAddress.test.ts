import { isReachableAddress } from './reachableAddress';

it.each(['0.0.0.0', '::', '127.0.0.1', '::1', '192.0.0.0', '192.0.0.7', 'fe80::1', 'FEBF::1'])(
  'rejects %s',
  address => expect(isReachableAddress(address)).toBe(false),
);

it.each([
  '192.0.2.7',
  '192.0.0.8',
  '192.0.0.20',
  '169.254.7.7',
  '2001:db8::1',
  'fd00::1',
  'fe80::1%wlan0',
])('accepts %s', address => expect(isReachableAddress(address)).toBe(true));
