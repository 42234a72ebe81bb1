import { test } from './fixtures';
import { auditScreen } from './screenAudit';
import { SCREEN_STATES } from './screenStates';

for (const { name, prepare, show } of SCREEN_STATES) {
  test(`${name} passes the screen audit`, async ({ openDevice }) => {
    const device = await prepare(openDevice);
    await show?.(device);
    await auditScreen(device, name);
  });
}
