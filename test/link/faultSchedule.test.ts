import { DATA_FAULTS } from './schedules/dataFaults';
import { runFaultSchedule } from './schedules/schedule';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 200);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => FIRST_SEED + index);
const EXPECTED_OUTCOMES = [
  ...DATA_FAULTS.map(({ name }) => name),
  'unchanged',
  'restored',
  'continued',
  'ownCopyChosen',
  'displayCopyChosen',
  'corrected',
];

const reachedOutcomes = new Set();

it.each(SEEDS)(
  'no point is lost and one controller writes the board under the faults of seed %d',
  async seed => {
    const outcomes = await runFaultSchedule(seed);
    expect(EXPECTED_OUTCOMES).toEqual(expect.arrayContaining(outcomes));
    outcomes.forEach(outcome => reachedOutcomes.add(outcome));
  },
);

it('the schedules above reach every outcome', () => {
  expect(reachedOutcomes).toEqual(new Set(EXPECTED_OUTCOMES));
});
