import type { NoticeBannerProps } from '@/components/notices/NoticeBanner';
import type { BluetoothAvailability } from '@/services/bluetooth/BluetoothService';
import type { DeviceService } from '@/services/device/DeviceService';

type Notice = Pick<NoticeBannerProps, 'tone' | 'icon' | 'title' | 'message'>;

export type BluetoothProblem =
  | { kind: 'nothingFound' | 'locationOff' | 'scanFailed' | 'advertisingFailed' }
  | { kind: 'connectFailed'; deviceName: string };

const PERMISSION_STEPS: Record<DeviceService['platform'], string> = {
  ios: 'Turn on Bluetooth for Faderloom in Settings.',
  android: 'In Settings, open Permissions and allow Nearby devices (Location before Android 12).',
};

/** Undefined when nothing stands in the way of scanning. */
export function getAvailabilityNotice(
  availability: BluetoothAvailability,
  platform: DeviceService['platform']
): Notice | undefined {
  switch (availability) {
    case 'denied':
      return {
        tone: 'warning',
        title: 'Bluetooth access is not allowed',
        message: `Faderloom needs it to find wireless MIDI devices and to reach your computer. ${PERMISSION_STEPS[platform]}`,
      };
    case 'off':
      return {
        tone: 'warning',
        icon: 'bluetooth-off',
        title: 'Bluetooth is off',
        message: `Turn it on in ${platform === 'ios' ? 'Control Center' : 'Quick Settings'}, then scan.`,
      };
    case 'unsupported':
      return {
        icon: 'bluetooth-off',
        title: 'No Bluetooth MIDI on this device',
        message: 'Connect with a cable or over your network instead.',
      };
    case 'notAsked':
    case 'ready':
      return undefined;
  }
}

export function getProblemNotice(problem: BluetoothProblem): Notice {
  switch (problem.kind) {
    case 'nothingFound':
      return {
        title: 'No MIDI devices found',
        message: 'Turn the device on, disconnect it from other apps and computers, and scan again.',
      };
    case 'locationOff':
      return {
        tone: 'warning',
        title: 'Location is off',
        message:
          'This version of Android scans only while Location is on. Faderloom never reads it.',
      };
    case 'scanFailed':
      return {
        tone: 'error',
        title: 'The scan stopped',
        message: 'Turn Bluetooth off and on, then scan again.',
      };
    case 'advertisingFailed':
      return {
        tone: 'error',
        title: 'This device could not be made visible',
        message: 'Turn Bluetooth off and on and try again, or use a cable or your network.',
      };
    case 'connectFailed':
      return {
        tone: 'error',
        title: `${problem.deviceName} did not connect`,
        message: 'Move it closer, check that nothing else is connected to it, and try again.',
      };
  }
}
