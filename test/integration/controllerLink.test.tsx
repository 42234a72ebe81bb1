import { fireEvent, screen } from '@testing-library/react-native';

import { listOpenSockets, tcpState } from '../nativeFakes/tcpSockets';
import { checkLocalNetworkAccess, zeroconfState } from '../nativeFakes/zeroconf';
import { PLATFORMS } from './phone';
import {
  enterPasscode,
  getById,
  launchOnHome,
  launchPairedController,
  openPair,
  tapButton,
  tapId,
} from './steps';

/** Restarts `display` on another address. */
function moveDisplay(display, address) {
  display.powerOff();
  display.host.address = address;
  display.powerOn();
}

describe.each(PLATFORMS)('a controller on %s', platform => {
  it('pairs with a discovered display and sends it a point', async () => {
    const { phone, display } = await launchPairedController(platform);
    await tapId(phone, 'add-3-home');
    expect(display.shownMatch.homeScore).toBe(3);
  });

  it('logs no error while it pairs', async () => {
    const { phone } = await launchPairedController(platform);
    expect(phone.logEntries).toEqual([]);
  });

  it('pairs with the second of two displays that have one name', async () => {
    const phone = await launchOnHome(platform);
    const firstDisplay = await phone.simulation.addDisplay('iPad');
    const secondDisplay = await phone.simulation.addDisplay('iPad');
    await openPair(phone);
    fireEvent.press(screen.getByText('iPad (2)'));
    await enterPasscode(phone);
    expect(firstDisplay.shownMatch).toBeNull();
    expect(secondDisplay.shownMatch.home.name).toBe('Falcons');
  });

  it('pairs with a display whose only reachable address is IPv6', async () => {
    const phone = await launchOnHome(platform);
    const display = await phone.simulation.addDisplay();
    moveDisplay(display, '2001:db8::7');
    zeroconfState.extraAddresses = ['127.0.0.1', '192.0.0.2', 'fe80::7'];
    await openPair(phone);
    await enterPasscode(phone, display.passcode);
    expect(getById('link-status')).toHaveAccessibleName(/Connected/);
  });

  it('lists a display as in use once another controller has paired with it', async () => {
    const phone = await launchOnHome(platform);
    const display = await phone.simulation.addDisplay();
    await openPair(phone);
    phone.simulation.addController().requestPairing(display.address);
    await phone.advance(3000);
    expect(screen.getByRole('radio', { name: /In use/ })).toBeOnTheScreen();
  });

  describe('after 10 s without Wi-Fi', () => {
    async function scoreDuringOutage() {
      const devices = await launchPairedController(platform);
      devices.phone.setWifi(false);
      await tapId(devices.phone, 'add-2-home', 'add-3-home');
      await devices.phone.advance(8000);
      return devices;
    }

    async function restoreWifi(phone) {
      phone.setWifi(true);
      await phone.advance(3000);
    }

    it('says Reconnecting', async () => {
      await scoreDuringOutage();
      expect(getById('link-status')).toHaveAccessibleName(/Reconnecting/);
    });

    it('delivers the points when Wi-Fi returns', async () => {
      const { phone, display } = await scoreDuringOutage();
      await restoreWifi(phone);
      expect(display.shownMatch.homeScore).toBe(5);
    });

    it('holds one socket when Wi-Fi returns', async () => {
      const { phone } = await scoreDuringOutage();
      await restoreWifi(phone);
      expect(listOpenSockets()).toHaveLength(1);
    });
  });

  it("discovers its display's new address", async () => {
    const { phone, display } = await launchPairedController(platform);
    moveDisplay(display, '192.0.2.99');
    await tapId(phone, 'add-2-away');
    await phone.advance(10_000);
    expect(display.shownMatch.awayScore).toBe(2);
  });

  it('resumes without a passcode after a kill', async () => {
    const { phone, display } = await launchPairedController(platform);
    phone.kill();
    await phone.launch();
    await tapId(phone, 'add-1-home');
    expect(display.shownMatch.homeScore).toBe(1);
  });

  it('delivers a point within a second of a long lock', async () => {
    const { phone, display } = await launchPairedController(platform);
    await phone.lockFor(20 * 60_000);
    await tapId(phone, 'add-1-home');
    expect(display.shownMatch.homeScore).toBe(1);
  });

  it('leaves the horn to the display while it is locked', async () => {
    const { phone, display } = await launchPairedController(platform);
    await tapId(phone, 'clock-toggle');
    await phone.enterBackground();
    await phone.sleep(11 * 60_000);
    expect(display.hornCount).toBe(1);
  });
});

describe('a controller on Android', () => {
  it.each([
    ['on Wi-Fi without internet access', { reachableRoutes: ['wifi'] }],
    ['as the hotspot', { reachableRoutes: ['default'], hasWifiInterface: false }],
    ['as a hotspot that is also on Wi-Fi', { reachableRoutes: ['default'] }],
  ])('pairs %s', async (_description, routes) => {
    const phone = await launchOnHome('android');
    Object.assign(tcpState, routes);
    await phone.simulation.addDisplay();
    await openPair(phone);
    await enterPasscode(phone);
    await phone.advance(2000);
    expect(getById('link-status')).toHaveAccessibleName(/Connected/);
  });

  it('reconnects after the route to its display changes', async () => {
    const { phone, display } = await launchPairedController('android');
    tcpState.reachableRoutes = ['default'];
    display.restart();
    await tapId(phone, 'add-1-home');
    await phone.advance(20_000);
    expect(display.shownMatch.homeScore).toBe(1);
  });

  it("blocks only one of tcp-socket's threads while its display is off", async () => {
    const { phone, display } = await launchPairedController('android');
    display.powerOff();
    await phone.advance(15_000);
    expect(tcpState.attempts.length).toBeGreaterThan(5);
    expect(tcpState.maxPendingConnectCount).toBe(1);
  });
});

it('explains denied local network access on iOS', async () => {
  const phone = await launchOnHome('ios');
  checkLocalNetworkAccess.mockResolvedValue('denied');
  await openPair(phone);
  expect(screen.getByText('Local network access is off')).toBeOnTheScreen();
});

it("connects to a moved display's typed address while the field keeps the focus", async () => {
  const { phone, display } = await launchPairedController();
  display.services.discovery.isDenied = true;
  moveDisplay(display, '192.0.2.99');
  await tapId(phone, 'add-1-home');
  await phone.advance(5000);
  await tapId(phone, 'link-status');
  await tapButton(phone, 'Enter an address');
  fireEvent.changeText(screen.getByLabelText('Display address'), '192.0.2.99');
  await phone.advance(5000);
  expect(display.shownMatch.homeScore).toBe(1);
});
