import { renderTapBoard } from '../../../../test/support/boardScreens';
import { TWO_SETS_ALL } from '../../../../test/support/matches';
import { layOutWithYoga } from '../../../../test/support/yogaLayout';

const WINDOWS = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 844, height: 390 },
  { width: 1024, height: 768 },
];

const STATES = [
  [
    'a time-out at 108–99',
    'basketball',
    async ({ playScores, applyActions }) => {
      await playScores([108, 99]);
      await applyActions({ type: 'startTimeout', side: 'home' });
    },
  ],
  ['every offer', 'volleyball', ({ playScores }) => playScores(...TWO_SETS_ALL)],
  ['a final', 'volleyball', ({ playScores }) => playScores(...TWO_SETS_ALL, [15, 13])],
];

function listFaults(boxes, { width, height }) {
  return boxes.flatMap(({ props, frame, isTextCut }) => {
    const isButton = props.role === 'button';
    const isReading = /^(score-|last-game-|team-name-|clock|countdown)/.test(props.testID);
    const isOffScreen =
      frame.x < -1 || frame.x + frame.width > width + 1 || frame.y + frame.height > height + 1;
    const name = props.testID ?? props.accessibilityLabel;
    return [
      isReading && isTextCut && `Cut text: ${name}`,
      isButton && isOffScreen && `Off screen: ${name}`,
      isButton && Math.min(frame.width, frame.height) < 43.9 && `Small target: ${name}`,
    ].filter(Boolean);
  });
}

it.each(STATES)("%s fits under React Native's layout engine", async (_name, sport, play) => {
  const names = ['Riverside Juniors A', 'Riverside Juniors B'];
  await play(await renderTapBoard(sport, { names, language: 'fr-FR' }));
  for (const size of WINDOWS) {
    const boxes = await layOutWithYoga('board', size);
    expect({ size, faults: listFaults(boxes, size) }).toEqual({ size, faults: [] });
  }
});
