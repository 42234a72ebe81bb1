import type { Unsubscribe } from './subscription';

/** Advertised as `_scorelark._tcp`. Info.plist declares the same type. */
export const DISCOVERY_SERVICE_TYPE = 'scorelark';

export interface Advertisement {
  /** At most 63 UTF-8 bytes. The responder changes it on a name conflict. */
  name: string;
  port: number;
  txt: Record<string, string>;
}

export interface DiscoveredService extends Advertisement {
  /** IP addresses, in any order. */
  hosts: string[];
}

export type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

export interface BrowseListener {
  /** Receives the complete list of resolved services after each change. */
  onServices(services: DiscoveredService[]): void;
  /** Browsing has stopped. The caller unsubscribes and may browse again. */
  onError(reason: 'denied' | 'failed'): void;
}

export interface Discovery {
  /** Resolves to a function that withdraws the advertisement. Rejects if publishing fails. */
  advertise(advertisement: Advertisement): Promise<Unsubscribe>;
  /** Each call resolves services again, which refreshes their addresses. */
  browse(listener: BrowseListener): Unsubscribe;
  checkAccess(): Promise<LocalNetworkAccess>;
}
