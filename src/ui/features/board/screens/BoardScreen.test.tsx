import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

import { setAndroidApiLevel, setPlatform } from '../../../../../test/nativeFakes/reactNative';
import { expectScore, renderTapBoard } from '../../../../../test/support/boardScreens';
import {
  pressBack,
  pressButton,
  runAccessibilityAction,
  tapAt,
} from '../../../../../test/support/renderApp';

afterEach(() => jest.restoreAllMocks());

it('adds a point when a half is activated', async () => {
  await renderTapBoard('basketball');
  runAccessibilityAction(screen.getByTestId('half-away'), 'activate');
  expectScore(0, 1);
});

it('tells a screen reader all that a half shows', async () => {
  const { playScores, applyActions } = await renderTapBoard('volleyball');
  await playScores([25, 0], [24, 3]);
  await applyActions({ type: 'startTimeout', side: 'home' });
  expect(screen.getByTestId('half-home')).toHaveAccessibleName(
    'Falcons, Home, 24, 1 set won, Serving, 1 time-out taken, Set point',
  );
});

it.each([
  ['Game 1, Falcons 21, Otters 3', [[21, 3]]],
  [
    'Winner: Falcons, 2–0',
    [
      [21, 3],
      [21, 5],
    ],
  ],
])('tells VoiceOver "%s"', async (expected, games) => {
  const { playScores } = await renderTapBoard('badminton');
  setPlatform('ios');
  await playScores(...games);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});

it("opens the menu on Android's Back", async () => {
  await renderTapBoard('basketball');
  await pressBack();
  expect(screen.getByRole('button', { name: 'Edit teams' })).toBeOnTheScreen();
});

it('starts the clock when it is pressed', async () => {
  const { advance } = await renderTapBoard('basketball');
  await pressButton('10:00, Start');
  await advance(4000);
  expect(screen.getByTestId('clock')).toHaveTextContent('9:56');
});

it('shows when time ran out, on return from the background', async () => {
  const { scorer, applyActions, advance } = await renderTapBoard('basketball');
  const dueAt = scorer.services.time.getWallTimeMs() + 10 * 60_000;
  await applyActions({ type: 'startClock' });
  act(() => scorer.enterBackground());
  await advance(25 * 60_000);
  act(() => scorer.enterForeground());
  const expectedTime = new Intl.DateTimeFormat('en-GB', {
    hour: 'numeric',
    minute: '2-digit',
  }).format(dueAt);
  expect(screen.getByText(`Time ran out at ${expectedTime}`)).toBeVisible();
});

it('does not start the next period on a tap that comes just after 0.0', async () => {
  const { scorer, applyActions, advance } = await renderTapBoard('basketball');
  await applyActions({ type: 'setClock', readingMs: 1000 }, { type: 'startClock' });
  await advance(1200);
  tapAt(screen.getByTestId('clock'), 100, 100);
  expect(scorer.match.period).toBe(1);
});

describe('a countdown', () => {
  it.each([
    [300, false],
    [1300, true],
  ])('ran out %i ms before a tap, which starts the clock: %s', async (delayMs, isRunning) => {
    const { scorer, applyActions, advance } = await renderTapBoard('basketball');
    await applyActions({ type: 'startTimeout', side: 'home' });
    await advance(60_000 + delayMs);
    tapAt(screen.getByTestId('clock'), 100, 100);
    expect(scorer.match.clockRunning).toBe(isRunning);
  });

  it('ends when the small clock is pressed, which starts the clock', async () => {
    const { scorer, applyActions } = await renderTapBoard('basketball');
    await applyActions({ type: 'startTimeout', side: 'home' });
    fireEvent.press(screen.getByTestId('clock'));
    expect(scorer.match).toMatchObject({ countdown: null, clockRunning: true });
  });

  it('ends when it is pressed', async () => {
    const { applyActions } = await renderTapBoard('basketball');
    await applyActions({ type: 'startTimeout', side: 'home' });
    fireEvent.press(screen.getByTestId('countdown'));
    expect(screen.queryByTestId('countdown')).toBeNull();
  });

  it.each([
    ['lengthen-countdown', '1:15'],
    ['shorten-countdown', '0:45'],
  ])('changes its length with %s', async (testId, expectedText) => {
    const { applyActions } = await renderTapBoard('basketball');
    await applyActions({ type: 'startTimeout', side: 'home' });
    fireEvent.press(screen.getByTestId(testId));
    expect(screen.getByTestId('countdown')).toHaveTextContent(expectedText);
  });
});

describe('the gesture hints', () => {
  it.each([
    ['Hide hints', () => pressButton('Hide hints')],
    ['a timeout', ({ advance }) => advance(12_000)],
    ['the first point', ({ playScores }) => playScores([1, 0])],
  ])('leave after %s', async (_cause, proceed) => {
    const board = await renderTapBoard('football');
    expect(screen.getByTestId('gesture-hints')).toBeVisible();
    await proceed(board);
    expect(screen.queryByTestId('gesture-hints')).toBeNull();
  });

  it('do not return when the first point is undone', async () => {
    const { playScores, applyActions } = await renderTapBoard('football');
    await playScores([1, 0]);
    await applyActions({ type: 'undo' });
    expect(screen.queryByTestId('gesture-hints')).toBeNull();
  });
});

it('starts a rematch from the final', async () => {
  const { playScores, applyActions } = await renderTapBoard('football');
  await playScores([2, 1]);
  await applyActions({ type: 'endMatch' });
  await pressButton('Rematch');
  expectScore(0, 0);
});

it('opens Match Setup from Next match', async () => {
  const { applyActions } = await renderTapBoard('football');
  await applyActions({ type: 'endMatch' });
  await pressButton('Next match');
  expect(screen.getByTestId('sport-football')).toBeChecked();
});

it.each([
  [27, [4, 2]],
  [28, []],
])('on Android API level %i, draws these scores as paths: %j', async (apiLevel, expected) => {
  setAndroidApiLevel(apiLevel);
  const { playScores } = await renderTapBoard('football');
  await playScores([4, 2]);
  expect(screen.UNSAFE_queryAllByType(SvgText).map(text => text.props.children)).toEqual(expected);
});
