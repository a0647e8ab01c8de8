import type { Clock } from '@/core/common/clock';
import type { CreateId } from '@/core/document/createDocument';
import type { PortProvider } from '@/core/runtime/ports';
import type { BillingService } from './billing/BillingService';
import type { BluetoothService } from './bluetooth/BluetoothService';
import type { DeviceService } from './device/DeviceService';
import type { FileService } from './files/FileService';
import type { ImageService } from './files/ImageService';
import type { KeyService } from './keys/KeyService';
import type { NetworkService } from './network/NetworkService';
import type { ShortcutService } from './shortcuts/ShortcutService';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { WindowService } from './windows/WindowService';

/** Every outside system that the app uses. An entry point creates one set for all windows. */
export interface AppServices {
  clock: Clock;
  createId: CreateId;
  storage: KeyValueStorage;
  /** The system's MIDI ports, and the port of a computer connected to our Bluetooth peripheral. */
  midi: PortProvider;
  network: NetworkService;
  bluetooth: BluetoothService;
  billing: BillingService;
  files: FileService;
  images: ImageService;
  device: DeviceService;
  keys: KeyService;
  windows: WindowService;
  shortcuts: ShortcutService;
}
