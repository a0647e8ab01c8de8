/** The ports of an OSC host, and the messages without which it sends no feedback. */
export interface OscHostProfile {
  name: string;
  description: string;
  sendPort: number;
  /** Absent: the host replies to the port that the message came from. */
  receivePort?: number;
  connectMessages: string[];
  repeatMessages: string[];
}

export const OSC_HOST_PROFILES: readonly OscHostProfile[] = [
  {
    name: 'X32',
    description: 'Behringer X32 and Midas M32',
    sendPort: 10023,
    connectMessages: [],
    repeatMessages: ['/xremote'],
  },
  {
    name: 'X Air',
    description: 'Behringer X Air and Midas MR',
    sendPort: 10024,
    connectMessages: [],
    repeatMessages: ['/xremote'],
  },
  {
    name: 'Wing',
    description: 'Sends feedback to one app at a time',
    sendPort: 2223,
    connectMessages: [],
    repeatMessages: ['/*S'],
  },
  {
    name: 'QLab',
    description: 'Allow OSC access without a passcode in the workspace',
    sendPort: 53000,
    receivePort: 53001,
    connectMessages: [],
    // Repeated, so that a workspace that opens later is subscribed to as well.
    repeatMessages: ['/udpKeepAlive 1', '/updates 1'],
  },
  {
    name: 'Eos',
    description: 'Set the console’s OSC UDP ports to RX 8000 and TX 8001',
    sendPort: 8000,
    receivePort: 8001,
    connectMessages: ['/eos/reset', '/eos/subscribe 1'],
    repeatMessages: [],
  },
  {
    name: 'Ardour',
    description: 'Turn on OSC under Control Surfaces',
    sendPort: 3819,
    receivePort: 8000,
    // All audio and MIDI tracks in one bank; feedback for buttons, values and the master section.
    connectMessages: ['/set_surface 0 3 19 0'],
    repeatMessages: [],
  },
  {
    name: 'Reaper',
    description: 'Add OSC under Control/OSC/web, with the ports 8000 and 9000',
    sendPort: 8000,
    receivePort: 9000,
    connectMessages: ['/device/track/follows/last_touched'],
    repeatMessages: [],
  },
];
