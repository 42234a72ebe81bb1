import { act, fireEvent, screen } from '@testing-library/react-native';

import { handoverApproved } from '@state/link/display/displayBoardSlice';
import { newCodeRequested } from '@state/link/display/displaySlice';

import {
  addPointsToBoth,
  createCheckpoint,
  getScore,
  listStoredScores,
} from '../../../../../test/support/handover';
import {
  advanceTime,
  pressBack,
  pressButton,
  renderApp,
} from '../../../../../test/support/renderApp';
import { startScriptedServer } from '../../../../../test/support/scriptedPeer';
import { createPairedDevices, Simulation } from '../../../../../test/support/simulation';
import { PASSCODE, WRONG_PASSCODE } from '../../../../../test/support/testServices';

async function openPair(simulation, buttonName = 'Start') {
  const phone = await renderApp(simulation.addDevice());
  await pressButton(/^Be the controller/, buttonName);
  return phone;
}

async function typePasscode(phone, text) {
  fireEvent.changeText(screen.getByTestId('passcode-input'), text);
  await advanceTime(phone, 500);
  await advanceTime(phone, 100);
}

async function chooseDisplay(phone, name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(phone, 500);
}

describe('choosing a display', () => {
  it('pairs with a code typed before the choice, after a wrong one on an earlier visit', async () => {
    const simulation = new Simulation();
    await simulation.addDisplay('Court 1');
    await simulation.addDisplay('Court 2');
    const phone = await renderApp(simulation.addController());
    await pressButton(/^Not paired/);
    await chooseDisplay(phone, /^Court 2/);
    await typePasscode(phone, WRONG_PASSCODE);
    await pressButton('Back to the match', /^Not paired/);
    await typePasscode(phone, PASSCODE);
    await chooseDisplay(phone, /^Court 2/);
    expect(screen.getByTestId('link-status')).toHaveAccessibleName('Connected, Court 2');
  });

  it('sends the code to the display that is listed, not to one that left', async () => {
    const simulation = new Simulation();
    const firstDisplay = await simulation.addDisplay('Court 1');
    const phone = await openPair(simulation);
    await act(async () => {
      firstDisplay.openScreen(null);
      await simulation.addDisplay('Court 2');
    });
    await typePasscode(phone, PASSCODE);
    expect(phone.controllerLink.pairing.peerName).toBe('Court 2');
  });

  it('says how to take over a display in use, and asks for a code only after New code', async () => {
    const { simulation, display } = await createPairedDevices();
    const phone = await openPair(simulation);
    expect(screen.getByRole('radio', { name: /In use.*New code/ })).toBeOnTheScreen();
    expect(screen.queryByTestId('passcode-input')).toBeNull();
    act(() => {
      display.dispatch(newCodeRequested());
    });
    await advanceTime(phone, 100);
    expect(screen.getByText('Passcode on Gym tablet')).toBeOnTheScreen();
  });

  it('explains a display that refuses this version', async () => {
    const simulation = new Simulation();
    const { address } = await startScriptedServer(simulation, (_hello, { webSocket }) =>
      webSocket.send('{"type":"authFail","reason":"version"}'),
    );
    simulation.network.registry.addService(
      { name: 'Old tablet', port: address.port, txt: { v: '1', id: 'ab'.repeat(16) } },
      address.host,
    );
    await typePasscode(await openPair(simulation), PASSCODE);
    expect(screen.getByText('This display has another version')).toBeOnTheScreen();
  });
});

it('keeps Wrong code up while its display is advertised afresh', async () => {
  const simulation = new Simulation();
  const display = await simulation.addDisplay();
  const phone = await openPair(simulation);
  await typePasscode(phone, WRONG_PASSCODE);
  await act(async () => display.stop());
  await advanceTime(phone, 100);
  display.start();
  await advanceTime(phone, 100);
  expect(screen.getByText('Wrong code')).toBeOnTheScreen();
});

it('lets Backspace correct a wrong code', async () => {
  const simulation = new Simulation();
  await simulation.addDisplay();
  const phone = await openPair(simulation);
  const getFieldText = () => screen.getByTestId('passcode-input').props.value;
  await typePasscode(phone, WRONG_PASSCODE);
  await typePasscode(phone, getFieldText().slice(0, -1));
  await typePasscode(phone, `${getFieldText()}3`);
  expect(phone.controllerLink.status).toBe('connected');
});

it("returns to Match Setup on Android's Back, with no match left behind", async () => {
  const phone = await openPair(new Simulation());
  await pressBack();
  expect(screen.getByTestId('name-home')).toBeOnTheScreen();
  expect(listStoredScores(phone)).toEqual([]);
});

describe('an existing pairing', () => {
  it('resumes at a typed address with no blur and no passcode', async () => {
    const { network, controller, display } = await createPairedDevices();
    network.blocksMulticast = true;
    await display.restartAfter(0, () => (display.host.address = network.allocateAddress()));
    await advanceTime(await renderApp(controller), 40_000);
    await pressButton(/^Lost/, 'Enter an address');
    fireEvent.changeText(screen.getByLabelText('Display address'), display.host.address);
    expect(screen.queryByTestId('passcode-input')).toBeNull();
    await advanceTime(controller, 3000);
    expect(screen.getByTestId('link-status')).toHaveAccessibleName(/^Connected/);
  });

  it("can be ended from Home's pairing line", async () => {
    const { controller, display } = await createPairedDevices();
    controller.openScreen(null);
    await renderApp(controller);
    await pressButton('Paired with Gym tablet', 'Unpair', 'Unpair');
    await advanceTime(controller, 100);
    expect(display.displayLink.status).toBe('waiting');
  });

  it('says, during an outage, that Unpair leaves the display as it is', async () => {
    const { controller, display } = await createPairedDevices();
    display.host.isOnline = false;
    await advanceTime(await renderApp(controller), 4000);
    await pressButton(/^Reconnecting/, 'Unpair');
    expect(screen.getByText(/keeps its last board/)).toBeOnTheScreen();
  });

  it('leaves Home, and Start leads to Pair, after New code while the controller was away', async () => {
    const { controller, display } = await createPairedDevices();
    controller.openScreen(null);
    await controller.restartAfter(1000, () => display.dispatch(newCodeRequested()));
    await advanceTime(await renderApp(controller), 100);
    expect(screen.queryByText(/Paired with/)).toBeNull();
    await pressButton(/^Be the controller/, 'Start');
    expect(screen.getByTestId('passcode-input')).toBeOnTheScreen();
  });
});

describe.each(['Continue a match', 'Start'])('a spare phone that tapped %s', buttonName => {
  async function showOffer() {
    const { simulation, controller, display, advance } = await createPairedDevices();
    controller.addPoints('home', 3);
    await advance(500);
    display.dispatch(newCodeRequested());
    await advance(0);
    const spare = await openPair(simulation, buttonName);
    await typePasscode(spare, display.passcode);
    return { spare, display };
  }

  it('goes on with the match, and has no other', async () => {
    const { spare, display } = await showOffer();
    await pressButton('Continue match');
    await advanceTime(spare, 100);
    display.dispatch(handoverApproved());
    await advanceTime(spare, 100);
    expect(screen.getByTestId('score-home')).toHaveTextContent('3');
    expect(listStoredScores(spare)).toEqual([[3, 0]]);
  });

  it("leaves the match on the display on Android's Back", async () => {
    const { spare, display } = await showOffer();
    await pressBack();
    await advanceTime(spare, 100);
    expect([display.displayLink.status, getScore(display.shownMatch)]).toEqual(['waiting', [3, 0]]);
  });

  it('can start a new match instead', async () => {
    const { spare, display } = await showOffer();
    await pressButton('Start a new match', ...(buttonName === 'Start' ? [] : ['Start']));
    await advanceTime(spare, 100);
    expect([getScore(display.shownMatch), listStoredScores(display)]).toEqual([[0, 0], [[3, 0]]]);
  });
});

it('says so if the display has no match to continue', async () => {
  const simulation = new Simulation();
  await simulation.addDisplay();
  await typePasscode(await openPair(simulation, 'Continue a match'), PASSCODE);
  expect(screen.getByText('No match to continue')).toBeOnTheScreen();
});

describe('a rolled-back controller', () => {
  async function rollBackController() {
    const { controller, advance } = await createPairedDevices();
    const rollBack = createCheckpoint(controller);
    addPointsToBoth(controller, 2);
    await advance(500);
    await controller.restartAfter(100, rollBack);
    return controller;
  }

  it('says that it was restored from the display', async () => {
    await advanceTime(await renderApp(await rollBackController()), 500);
    expect(screen.getByText('Restored from the display')).toBeOnTheScreen();
  });

  it('that scored offline can put the choice off, and make it through the status', async () => {
    const controller = await rollBackController();
    controller.addPoints('away', 3);
    await advanceTime(await renderApp(controller), 500);
    await pressBack();
    await pressButton('Connected, The scores differ', 'Keep the display’s score');
    await advanceTime(controller, 100);
    expect(screen.getByTestId('score-away')).toHaveTextContent('2');
  });
});
