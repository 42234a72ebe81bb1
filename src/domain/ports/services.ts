import type { CryptoProvider } from './crypto';
import type { AppLifecycle, DeviceSystem, Haptics, KeepAwake, SoundPlayer } from './device';
import type { Discovery } from './discovery';
import type { FileSystem } from './fileSystem';
import type { KeyValueStore } from './keyValueStore';
import type { Logger } from './logger';
import type { PdfRenderer, PhotoPicker, ShareSheet } from './media';
import type { NetworkMonitor } from './network';
import type { Sockets } from './sockets';
import type { TimeSource } from './time';

/** Everything that touches the device. Each entry point injects its own implementations. */
export interface Services {
  /** Part of the phone's backup and device transfer. */
  keyValueStore: KeyValueStore;
  /** Never leaves the device. */
  deviceOnlyStore: KeyValueStore;
  files: FileSystem;
  sockets: Sockets;
  discovery: Discovery;
  network: NetworkMonitor;
  crypto: CryptoProvider;
  time: TimeSource;
  lifecycle: AppLifecycle;
  photoPicker: PhotoPicker;
  pdf: PdfRenderer;
  share: ShareSheet;
  sound: SoundPlayer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  system: DeviceSystem;
  logger: Logger;
}
