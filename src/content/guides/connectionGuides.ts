import type { Guide, GuideSection } from './Guide';
import { createVideoSearch, VENDOR_LINKS } from './guideLinks';

const CHOOSE_PORTS: GuideSection = {
  title: 'Choose the port',
  steps: [
    'In Faderloom, open Connections and choose your controller at the top.',
    'Turn on In and Out for the port. Both buttons light up.',
    'In your music software, enable the same port as a MIDI input and output.',
    'Move a control. Activity in Connections shows every message that is sent and received.',
  ],
};

const ANDROID_USB: GuideSection = {
  title: 'Connect the cable',
  platform: 'android',
  steps: [
    'Connect this device to the computer with a USB cable that carries data.',
    'Open the USB notification and choose MIDI. The computer needs no driver.',
    'A port appears under Wired, often named Android USB Peripheral Port.',
  ],
};

const JOIN_SESSION: GuideSection = {
  title: 'Join the session',
  steps: [
    'Put this device on the same network as the computer.',
    'Open Connections and turn on Network MIDI. If the system asks for local network access, allow it.',
    'Under Network, tap Join beside the session. If it is not listed, tap Add and enter the computer’s address and the session’s port, usually 5004.',
  ],
};

const ADVERTISE: GuideSection = {
  title: 'Make this device visible',
  steps: [
    'Turn on Bluetooth on this device and on the computer.',
    'Open Connections. Under Bluetooth, tap “Connect from a computer”, and allow Bluetooth access if asked.',
  ],
};

const NETWORK_TIPS = [
  'Guest and hotel networks often keep devices apart. Use your own router, on 5 GHz or Ethernet.',
  'With PRO, Faderloom can join the session by itself whenever it appears.',
];

const BLUETOOTH_TIPS = [
  'Bluetooth is slower than a cable, and a DAW’s meters and displays can lag. For mixing, use a cable or the network.',
  'To play a Bluetooth MIDI instrument or adapter directly, tap Scan and connect to it. No computer is needed.',
];

export const CONNECTION_GUIDES: readonly Guide[] = [
  {
    id: 'wired-mac',
    category: 'connection',
    title: 'USB cable to a Mac',
    summary: 'The fastest and steadiest connection, with nothing to install.',
    sections: [
      {
        title: 'Connect the cable',
        platform: 'ios',
        steps: [
          'Connect your iPad or iPhone to the Mac, unlock it, and tap Trust if asked.',
          'On the Mac, open Audio MIDI Setup and choose Window > Show Audio Devices.',
          'Click Enable below your device. A port named IDAM MIDI Host appears under Wired.',
        ],
      },
      ANDROID_USB,
      CHOOSE_PORTS,
    ],
    tips: [
      'After you unplug the cable, the Mac or this device may need the same setting again. Faderloom then reconnects by itself.',
    ],
    links: [createVideoSearch('tablet USB MIDI to Mac')],
  },
  {
    id: 'wired-windows',
    category: 'connection',
    title: 'USB cable to Windows',
    summary: 'Direct from Android. An iPad or iPhone needs a MIDI interface.',
    sections: [
      {
        title: 'Connect through MIDI interfaces',
        platform: 'ios',
        steps: [
          'Windows does not see an iPad or iPhone as a USB MIDI device. Without a MIDI interface, follow the network guide instead.',
          'Connect a class-compliant USB MIDI interface to this device, and another to the PC. An interface with two host ports replaces both.',
          'Connect each interface’s MIDI Out to the other’s MIDI In. The interface appears under Wired.',
        ],
      },
      ANDROID_USB,
      CHOOSE_PORTS,
    ],
    tips: [
      'On many Windows versions only one program can open a MIDI port. Close other music software if your DAW reports that the port is busy.',
    ],
    links: [createVideoSearch('tablet USB MIDI to Windows')],
  },
  {
    id: 'network-mac',
    category: 'connection',
    title: 'Wi-Fi or LAN to a Mac',
    summary: 'Use the network MIDI session that is built into macOS.',
    sections: [
      {
        title: 'Create a session on the Mac',
        steps: [
          'Open Audio MIDI Setup and choose Window > Show MIDI Studio.',
          'Open the MIDI network setup with the network button in the toolbar.',
          'Click + below My Sessions and enable the session. If you are asked for a type, choose RTP, not Network MIDI 2.0.',
          'Set “Who may connect to me” to Anyone.',
        ],
      },
      JOIN_SESSION,
      CHOOSE_PORTS,
    ],
    tips: NETWORK_TIPS,
    links: [VENDOR_LINKS.macNetwork, createVideoSearch('Mac network MIDI session')],
  },
  {
    id: 'network-windows',
    category: 'connection',
    title: 'Wi-Fi or LAN to Windows',
    summary: 'Windows needs an RTP-MIDI driver, such as rtpMIDI.',
    sections: [
      {
        title: 'Create a session on the PC',
        steps: [
          'Install rtpMIDI by Tobias Erichsen, with Bonjour, and open it.',
          'Click + below My Sessions and enable the session.',
          'Set “Who may connect to me” to Anyone.',
          'In Windows Firewall, allow the session’s UDP port and the next one, usually 5004 and 5005.',
        ],
      },
      JOIN_SESSION,
      CHOOSE_PORTS,
    ],
    tips: NETWORK_TIPS,
    links: [VENDOR_LINKS.rtpMidi, createVideoSearch('rtpMIDI setup')],
  },
  {
    id: 'bluetooth-mac',
    category: 'connection',
    title: 'Bluetooth to a Mac',
    summary: 'No cable and no router. Good for playing and for small layouts.',
    sections: [
      ADVERTISE,
      {
        title: 'Connect from the Mac',
        steps: [
          'Open Audio MIDI Setup and choose Window > Show MIDI Studio.',
          'Click the Bluetooth button in the toolbar. Do not pair in System Settings.',
          'Click Connect beside this device. The Mac appears as a port in Connections.',
        ],
      },
      CHOOSE_PORTS,
    ],
    tips: BLUETOOTH_TIPS,
    links: [createVideoSearch('Bluetooth MIDI Mac')],
  },
  {
    id: 'bluetooth-windows',
    category: 'connection',
    title: 'Bluetooth to Windows',
    summary: 'Works with a DAW that supports Bluetooth MIDI, or with a USB adapter.',
    sections: [
      ADVERTISE,
      {
        title: 'Connect from the PC',
        steps: [
          'In Windows Settings, add a Bluetooth device and choose this device.',
          'In your DAW’s MIDI settings, switch the driver to WinRT or UWP, if it offers that. Many DAWs list Bluetooth ports only then.',
          'If your DAW has no such setting, plug a Bluetooth MIDI USB adapter into the PC. Then tap Scan in Connections and connect to the adapter.',
        ],
      },
      CHOOSE_PORTS,
    ],
    tips: BLUETOOTH_TIPS,
    links: [createVideoSearch('Bluetooth MIDI Windows')],
  },
  {
    id: 'app-ports',
    category: 'connection',
    title: 'Another app on this device',
    summary: 'Play a synthesizer or recording app without a cable or a computer.',
    sections: [
      {
        title: 'Prepare the other app',
        platform: 'ios',
        steps: [
          'Open the app and turn on its background audio, or put it beside Faderloom.',
          'If it has a switch for virtual MIDI, turn that on.',
        ],
      },
      {
        title: 'Prepare the other app',
        platform: 'android',
        steps: [
          'Open the app and keep it running, for example in split screen.',
          'If it offers no port of its own, choose Faderloom as its MIDI input. Here, that port is named “Faderloom port”.',
        ],
      },
      {
        title: 'Choose the port',
        steps: [
          'In Faderloom, open Connections and choose your controller at the top.',
          'Under Apps on this device, turn on Out for the port. Turn on In if the app sends values back.',
        ],
      },
    ],
    tips: [
      'Faderloom sends only while it is on screen, so keep it in front or beside the other app.',
    ],
    links: [createVideoSearch('virtual MIDI between apps on a tablet')],
  },
  {
    id: 'osc',
    category: 'connection',
    title: 'Send and receive OSC',
    summary: 'Control DAWs, lights and visuals over your network. Needs PRO.',
    sections: [
      {
        title: 'Set the addresses',
        steps: [
          'Turn on OSC in the other program, and note its computer’s address and the port that it listens on.',
          'Open Connections, choose your controller, and enter both under OSC as Host and Send port. Then tap Turn on OSC.',
          'For feedback, choose a Receive port. In the other program, enter that port and this device’s address, which Connections shows.',
        ],
      },
      {
        title: 'Add an OSC event',
        steps: [
          'In the Editor, select a control and add an event of the type OSC.',
          'Enter the address that the other program expects, such as /track/1/volume, and choose the argument type.',
          'Tap Play and move the control. Messages that arrive on the same address move it too.',
        ],
      },
    ],
    tips: [
      'If OSC works in one direction only, check the computer’s firewall and that the two ports are not swapped.',
      'X32, X Air, Wing, QLab, Eos and Ardour send feedback only when asked. Choose yours under Feedback request.',
      'An imported controller sends no OSC until you turn it on in Connections.',
    ],
    links: [VENDOR_LINKS.reaperOsc, createVideoSearch('Ardour OSC control')],
  },
];
