import { Platform } from 'react-native';
import type Zeroconf from 'react-native-zeroconf';

import { createTaskQueue } from '@data/taskQueue';
import type { Advertisement, Discovery } from '@domain/ports/discovery';
import type { Unsubscribe } from '@domain/ports/subscription';

import { withTimeout } from './withTimeout';
import { logZeroconfError } from './zeroconfError';
import { SERVICE_TYPE_OPTIONS, startScan } from './zeroconfScan';

const PUBLISH_TIMEOUT_MS = 10_000;
const UNPUBLISH_TIMEOUT_MS = 2000;

/**
 * Holds one advertisement; a new one replaces it. Operations run in sequence, because a name
 * that is published again before its withdrawal completes conflicts with itself.
 */
export function createAdvertiser(zeroconf: Zeroconf): Pick<Discovery, 'advertise'> {
  const enqueueTask = createTaskQueue();
  const publishedNames = new Set<string>();
  let latestAdvertisementId = 0;
  let stopScan: Unsubscribe | null = null;

  // iOS also renames a service on a later conflict, and reports that only through this event.
  zeroconf.on('published', service => publishedNames.add(service.name));

  async function unpublishName(name: string): Promise<void> {
    publishedNames.delete(name);
    const withdrawal = zeroconf.unpublishService(name);
    await withTimeout(withdrawal, UNPUBLISH_TIMEOUT_MS, 'unpublishService').catch(error => {
      // Expected for a name that the responder has already dropped or changed.
      if (error.code !== 'NOT_PUBLISHED') {
        logZeroconfError('unpublishService', error);
      }
    });
  }

  async function withdrawAdvertisement(): Promise<void> {
    stopScan?.();
    stopScan = null;
    await Promise.all([...publishedNames].map(unpublishName));
  }

  async function publishAdvertisement({ name, port, txt }: Advertisement): Promise<void> {
    const publication = zeroconf.publishService({ ...SERVICE_TYPE_OPTIONS, name, port, txt });
    try {
      const service = await withTimeout(publication, PUBLISH_TIMEOUT_MS, 'publishService');
      publishedNames.add(service.name);
    } catch (error) {
      // A pending publication cannot be cancelled, so it is withdrawn if it completes later.
      publication
        .then(service => unpublishName(service.name))
        .catch(cause => logZeroconfError('publishService', cause));
      throw error;
    }
    if (Platform.OS === 'android') {
      // Answering queries needs the multicast lock, which the library holds only during a scan.
      stopScan = startScan(zeroconf);
    }
  }

  return {
    async advertise(advertisement) {
      latestAdvertisementId += 1;
      const advertisementId = latestAdvertisementId;
      await enqueueTask(async () => {
        await withdrawAdvertisement();
        await publishAdvertisement(advertisement);
      });
      return () => {
        if (advertisementId === latestAdvertisementId) {
          enqueueTask(withdrawAdvertisement);
        }
      };
    },
  };
}
