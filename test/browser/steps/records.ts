import { createDeviceWith } from '../../support/finishedMatches';

/** Opens a phone that has `records` in its History. */
export async function openWithMatches(openDevice, records, options = {}) {
  const phone = await openDevice('phone', options);
  const store = createDeviceWith(...records).services.keyValueStore;
  const entries = store.getAllKeys().map(key => [key, store.getString(key)]);
  await phone.page.evaluate(
    items =>
      items.forEach(([key, value]) => localStorage.setItem(`scorelark/phone/store/${key}`, value)),
    entries,
  );
  await phone.page.reload();
  return phone;
}
