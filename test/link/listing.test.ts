import { newCodeRequested } from '@state/link/display/displaySlice';
import { selectDisplayAddress, selectListedName } from '@state/link/display/ownListing';
import { displaysDiscovered } from '@state/link/network/networkSlice';
import { selectHasNoNetwork } from '@state/link/network/wifiNotice';

import { createPairedDevices, Simulation } from '../support/simulation';

const NO_WIFI = { hasLocalNetwork: false, ipAddress: null };

async function createHotspotDisplay(hosts) {
  const display = await new Simulation().addDisplay();
  display.services.network.emit(NO_WIFI);
  const [listing] = display.state.network.displays;
  display.dispatch(
    displaysDiscovered([{ ...listing, addresses: hosts.map(host => ({ host, port: 27182 })) }]),
  );
  return display;
}

it('says In use until New code', async () => {
  const { simulation, display, advance } = await createPairedDevices();
  const otherPhone = simulation.addDevice();
  otherPhone.openScreen('Pair');
  expect(otherPhone.state.network.displays).toMatchObject([{ isInUse: true }]);
  display.dispatch(newCodeRequested());
  await advance(0);
  expect(otherPhone.state.network.displays).toMatchObject([{ isInUse: false }]);
});

it('each of two displays with one name shows what it is listed as', async () => {
  const simulation = new Simulation();
  const displays = [await simulation.addDisplay('iPad'), await simulation.addDisplay('iPad')];
  expect(displays.map(({ state }) => selectListedName(state))).toEqual(['iPad', 'iPad (2)']);
});

it.each([
  [['127.0.0.1', '169.254.3.4', '2001:db8::1', '192.0.0.2', '172.20.10.1'], '172.20.10.1:27182'],
  [['169.254.3.4', '2001:db8::1'], null],
])('from %j, a display shows the address %s', async (hosts, expectedAddress) => {
  expect(selectDisplayAddress((await createHotspotDisplay(hosts)).state)).toBe(expectedAddress);
});

describe('the notice of no Wi-Fi', () => {
  it('shows on a display with no usable address', async () => {
    expect(selectHasNoNetwork((await createHotspotDisplay(['169.254.3.4'])).state)).toBe(true);
  });

  it('does not show on a display that hosts a hotspot', async () => {
    expect(selectHasNoNetwork((await createHotspotDisplay(['172.20.10.1'])).state)).toBe(false);
  });

  it('does not show on a controller that sees a display', async () => {
    const simulation = new Simulation();
    await simulation.addDisplay();
    const controller = simulation.addDevice();
    controller.services.network.emit(NO_WIFI);
    controller.openScreen('Pair');
    expect(selectHasNoNetwork(controller.state)).toBe(false);
  });
});
