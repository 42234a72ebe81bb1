import { createPairedDevices } from '../support/simulation';
import { createPhotoBase64 } from '../support/testServices';
import { startAppOnDisk } from './storageScenario';

/** Plays a paired match, then restores the main store of the `role` device on a new phone. */
async function restoreBackup(role) {
  const devices = await createPairedDevices();
  await devices.controller.setTeamPhoto('home', createPhotoBase64(50));
  devices.controller.addPoints('home', 3);
  await devices.advance(2000);
  const oldPhone = devices[role];
  const { keyValueStore } = oldPhone.services;
  const backup = keyValueStore.getAllKeys().map(key => [key, keyValueStore.getString(key)]);
  return { ...(await startAppOnDisk({ entries: backup })), backup, oldPhone };
}

describe.each(['controller', 'display'])("a %s's backup", role => {
  it('holds no pair key', async () => {
    const { backup, oldPhone } = await restoreBackup(role);
    expect(backup.join()).not.toContain(oldPhone.storage[`${role}Pairing`].read().pairKey);
  });

  it('opens in its role, unpaired', async () => {
    const { app, storage } = await restoreBackup(role);
    expect([app.state.app.role, storage[`${role}Pairing`].read()]).toEqual([role, null]);
  });

  it('opens without a notice or an error', async () => {
    const { app, storage, advance } = await restoreBackup(role);
    await advance(10_000);
    expect(storage.getStatus()).toEqual({ saveProblem: null, hasUnseenCorruption: false });
    expect(app.services.outputs.logEntries).toEqual([]);
  });
});

it('a restored controller continues its match', async () => {
  const { app } = await restoreBackup('controller');
  app.addPoints('home', 2);
  expect(app.match.homeScore).toBe(5);
});

it('a restored controller reads its missing photo as null', async () => {
  const { app, storage } = await restoreBackup('controller');
  expect(await storage.photos.readPhoto(app.match.home.photoUri)).toBeNull();
});

it("a display's backup holds neither its id nor the match on its board", async () => {
  const { backup, oldPhone } = await restoreBackup('display');
  expect(backup.join()).not.toMatch(new RegExp(`${oldPhone.storage.displayId.read()}|Falcons`));
});
