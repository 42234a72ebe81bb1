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

it.each([
  [{ v: '1' }, false],
  [{ v: '1', vmax: '2' }, true],
  [{ v: '2', vmax: '3' }, true],
  [{ v: '3' }, false],
])('reads the versions %j as isCompatible=%s', (versions, expected) => {
  expect(
    listDiscoveredDisplays([{ ...SERVICE, txt: { ...SERVICE.txt, ...versions } }])[0].isCompatible,
  ).toBe(expected);
});

it("keeps a display's name and addresses when another record carries its id", () => {
  const displays = listDiscoveredDisplays([SERVICE, { ...SERVICE, name: 'Forged', port: 2000 }]);
  expect(displays[0]).toMatchObject({
    name: 'Gym tablet',
    addresses: [{ host: '192.0.2.1', port: 1000 }],
  });
});

it('ranks IPv4 before IPv6, and link-local IPv4 last', () => {
  const [display] = listDiscoveredDisplays([
    { ...SERVICE, hosts: ['169.254.3.4', '2001:db8::1', '192.0.2.1'] },
  ]);
  expect(display.addresses.map(({ host }) => host)).toEqual([
    '192.0.2.1',
    '2001:db8::1',
    '169.254.3.4',
  ]);
});
