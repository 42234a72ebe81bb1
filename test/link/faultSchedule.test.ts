import { runFaultSchedule } from './schedules/schedule';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 200);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

it.each(SEEDS)(
  'no point is lost and one controller writes the board under the faults of seed %d',
  async seed => {
    await expect(runFaultSchedule(seed)).resolves.toBeUndefined();
  },
);
