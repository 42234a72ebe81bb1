import type { Unsubscribe } from './subscription';

export interface NetworkState {
  /** True on Wi-Fi or Ethernet. False on a phone that is only a hotspot, which can still link. */
  hasLocalNetwork: boolean;
  /** The device's IPv4 address on that network, if known. */
  ipAddress: string | null;
}

export interface NetworkMonitor {
  /** Reports the current state, possibly asynchronously, and then each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
