import { screen } from '@testing-library/react-native';

import { setNetwork } from '../nativeFakes/netInfo';
import { getPublishedNames, zeroconfState } from '../nativeFakes/zeroconf';
import { PLATFORMS } from './phone';
import { getById, launchOnHome, launchPairedDisplay, tapButton } from './steps';

describe.each(PLATFORMS)('a display on %s', platform => {
  it("shows its controller's point", async () => {
    const { phone, controller } = await launchPairedDisplay(platform);
    controller.addPoints('home', 3);
    await phone.advance(1000);
    expect(getById('score-home')).toHaveTextContent('3');
  });

  it('catches up after 10 s without Wi-Fi', async () => {
    const { phone, controller } = await launchPairedDisplay(platform);
    phone.setWifi(false);
    controller.addPoints('away', 2);
    await phone.advance(10_000);
    phone.setWifi(true);
    await phone.advance(3000);
    expect(getById('score-away')).toHaveTextContent('2');
  });

  it('catches up after it rejoins with a new address', async () => {
    const { phone, controller } = await launchPairedDisplay(platform);
    phone.setWifi(false);
    controller.addPoints('away', 2);
    await phone.advance(1000);
    phone.host.address = '192.0.2.99';
    phone.setWifi(true);
    await phone.advance(10_000);
    expect(getById('score-away')).toHaveTextContent('2');
  });

  it('does not say Connected on waking', async () => {
    const { phone, controller } = await launchPairedDisplay(platform);
    controller.powerOff();
    await phone.lockFor(60_000);
    expect(getById('link-status')).toHaveAccessibleName(/Reconnecting|Lost/);
  });

  it('listens again after a lock has closed its server', async () => {
    const { phone, controller } = await launchPairedDisplay(platform);
    await phone.lockFor(60_000);
    controller.addPoints('home', 1);
    await phone.advance(3000);
    expect(getById('score-home')).toHaveTextContent('1');
  });

  it('keeps its board through a kill while the controller is off', async () => {
    const { phone, controller } = await launchPairedDisplay(platform);
    controller.addPoints('home', 3);
    await phone.advance(1000);
    controller.powerOff();
    phone.kill();
    await phone.launch();
    expect(getById('score-home')).toHaveTextContent('3');
  });

  it('closes its server and withdraws its advertisement on leaving', async () => {
    const phone = await launchOnHome(platform);
    const countResources = () => [phone.host.servers.size, getPublishedNames().length];
    await tapButton(phone, /^Be the display/);
    expect(countResources()).toEqual([1, 1]);
    await tapButton(phone, 'Back');
    expect(countResources()).toEqual([0, 0]);
  });

  describe('that hosts the hotspot', () => {
    async function openDisplayOnHotspot() {
      const phone = await launchOnHome(platform);
      setNetwork({ defaultType: 'cellular' });
      zeroconfState.extraAddresses = ['127.0.0.1', '192.0.0.2', '169.254.7.7', '2001:db8::7'];
      await tapButton(phone, /^Be the display/);
    }

    it('shows the address that a controller can type and reach', async () => {
      await openDisplayOnHotspot();
      expect(getById('address')).toHaveTextContent('192.0.2.1:27182');
    });

    it('does not say No Wi-Fi', async () => {
      await openDisplayOnHotspot();
      expect(screen.queryByText('No Wi-Fi')).not.toBeOnTheScreen();
    });
  });
});

it.each([
  ['ios', 'iPhone'],
  ['android', 'Pixel 8'],
])('shows its listed name after a name conflict on %s', async (platform, deviceName) => {
  const phone = await launchOnHome(platform);
  await phone.simulation.addDisplay(deviceName);
  await tapButton(phone, /^Be the display/);
  expect(screen.getByText(`${deviceName} (2)`)).toBeOnTheScreen();
});
