import { SPORT_KEYS } from '@domain/match/rules';

import { measureRecordSizes } from './recordSizes';

describe.each(SPORT_KEYS)('in a %s match of 204 events', sport => {
  const { maxActionBytes, matchBytes } = measureRecordSizes(sport, 1);

  it('no action writes more than 2.5 KB', () => {
    expect(maxActionBytes).toBeLessThanOrEqual(2500);
  });

  it('the finished match holds at most 25 KB', () => {
    expect(matchBytes).toBeLessThanOrEqual(25_000);
  });
});
