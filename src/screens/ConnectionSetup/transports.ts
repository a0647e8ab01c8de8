import type { IconGlyphName } from '@/components/common/Icon';

export type Transport = 'wired' | 'network' | 'bluetooth' | 'app';
export type ComputerKind = 'mac' | 'windows';

export const TRANSPORTS: readonly {
  transport: Transport;
  title: string;
  description: string;
  icon: IconGlyphName;
}[] = [
  {
    transport: 'wired',
    title: 'USB cable',
    description: 'The lowest latency, and the safest choice on stage.',
    icon: 'usb',
  },
  {
    transport: 'network',
    title: 'Wi-Fi',
    description: 'No cable, and a session for each controller. Turns on network MIDI.',
    icon: 'wifi',
  },
  {
    transport: 'bluetooth',
    title: 'Bluetooth',
    description: 'Needs no network. Best within a few steps of the computer.',
    icon: 'bluetooth',
  },
  {
    transport: 'app',
    title: 'An app on this device',
    description: 'Play a synthesizer or recording app. Needs no computer.',
    icon: 'apps',
  },
];

const NETWORK_STEPS: Record<ComputerKind, string[]> = {
  mac: [
    'Put this device and your Mac on the same network.',
    'In Audio MIDI Setup, open MIDI Studio, then Network. Add a session and enable it.',
    'Set “Who may connect to me” to Anyone, then tap Join here.',
  ],
  windows: [
    'Put this device and your PC on the same network.',
    'Install the free rtpMIDI driver with Bonjour. Add a session there and enable it.',
    'Set “Who may connect to me” to Anyone, then tap Join here.',
  ],
};

const APP_STEPS = {
  ios: [
    'Open the other app, and turn on its background audio so that it keeps running.',
    'If it has a switch for virtual MIDI, turn that on. Then come back here.',
  ],
  android: [
    'Open the other app, and keep it running, for example in split screen.',
    'Choose its port here. If it has none, choose “Faderloom port” here and “Faderloom” there.',
  ],
};

function listWiredSteps(computer: ComputerKind, platform: 'ios' | 'android'): string[] {
  if (platform === 'android') {
    return ['Connect the USB cable.', 'Open the USB notification on this device and choose MIDI.'];
  }
  if (computer === 'mac') {
    return [
      'Connect the USB cable and trust the Mac if asked.',
      'In Audio MIDI Setup, open Audio Devices, select this device and click Enable.',
    ];
  }
  return [
    'Windows has no MIDI over a direct cable from an iPad or iPhone, so plug in a USB MIDI interface.',
    'Connect the interface to your PC, or go back and choose Wi-Fi.',
  ];
}

export function listSetupSteps(
  transport: Transport,
  computer: ComputerKind,
  platform: 'ios' | 'android'
): string[] {
  if (transport === 'network') return NETWORK_STEPS[computer];
  if (transport === 'app') return APP_STEPS[platform];
  if (transport === 'wired') return listWiredSteps(computer, platform);
  return [
    'Tap “Connect from a computer”, or scan for a Bluetooth MIDI adapter.',
    computer === 'mac'
      ? 'In Audio MIDI Setup, open MIDI Studio, then Bluetooth, and click Connect.'
      : 'Pair this device in the Bluetooth settings of Windows.',
  ];
}
