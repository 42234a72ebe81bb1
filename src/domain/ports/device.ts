import type { Unsubscribe } from './subscription';

export const SOUND_NAMES = ['score', 'horn'] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

export interface SoundPlayer {
  playSound(name: SoundName): void;
}

export type HapticPattern = 'score' | 'rejected' | 'timeUp';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

/** iOS reports `inactive` during system prompts, while sockets stay usable. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Reports the current state, and then each change. The app can start in the background. */
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface DeviceSystem {
  /** The version that the stores show. */
  getAppVersion(): string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** The decimal mark of the phone's region. */
  getDecimalSeparator(): string;
  /** The device name until the user sets one. */
  getDefaultDeviceName(): string;
  /** Opens this app's page in the system settings. May reject. */
  openSettings(): Promise<void>;
}
