import { runFaultSchedule } from './faultSchedule';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 200);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

it.each(SEEDS)('the display equals the controller after the faults of seed %d', async seed => {
  await expect(runFaultSchedule(seed)).resolves.toBeUndefined();
});
