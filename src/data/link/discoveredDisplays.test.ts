import { listDiscoveredDisplays } from './discoveredDisplays';

const SERVICE = {
  name: 'Gym tablet',
  hosts: ['192.0.2.1'],
  port: 1000,
  txt: { v: '1', id: 'ab'.repeat(16) },
};

it('hides a service without a display id', () => {
  expect(listDiscoveredDisplays([{ ...SERVICE, txt: {} }])).toEqual([]);
});

it('marks another protocol version as incompatible', () => {
  expect(
    listDiscoveredDisplays([{ ...SERVICE, txt: { ...SERVICE.txt, v: '2' } }])[0].isCompatible,
  ).toBe(false);
});

it('merges a stale record with its successor, newest address first', () => {
  const displays = listDiscoveredDisplays([SERVICE, { ...SERVICE, port: 2000 }]);
  expect(displays.map(display => display.addresses.map(({ port }) => port))).toEqual([
    [2000, 1000],
  ]);
});

it.each([
  [['192.0.2.1', '2001:db8::1'], '192.0.2.1'],
  [['2001:db8::1'], '2001:db8::1'],
])('from %j, dials only %s', (hosts, expectedHost) => {
  expect(listDiscoveredDisplays([{ ...SERVICE, hosts }])[0].addresses).toEqual([
    { host: expectedHost, port: 1000 },
  ]);
});
