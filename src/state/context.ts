import { createLinkTransport } from '@data/link/linkTransport';
import { openStorage, type AppStorage } from '@data/storage/storage';
import { createSteadyClock, type SteadyClock } from '@data/time/steadyClock';
import type { LinkTransport } from '@domain/ports/linkTransport';
import type { Services } from '@domain/ports/services';

/** The dependencies of sagas and thunks. */
export interface AppContext {
  services: Services;
  storage: AppStorage;
  transport: LinkTransport;
  /** The only source of "now" for match clocks and link timestamps. */
  clock: SteadyClock;
}

export function createAppContext(services: Services): AppContext {
  return {
    services,
    storage: openStorage(services),
    transport: createLinkTransport(services),
    clock: createSteadyClock(services.time),
  };
}
