import type { DawTemplate } from '../DawTemplate';
import { BANK_ROW, CHANNEL_ROW, SHUTTLE_ROW, TRANSPORT_ROW } from './standardButtons';

export const RESOLVE_TEMPLATE: DawTemplate = {
  id: 'resolve',
  name: 'DaVinci Resolve',
  color: '#38C8F2',
  vpotTickCount: 26,
  isVerified: false,
  modifierIds: [],
  setupSteps: [
    'Open Preferences > System > Control Panels.',
    'Under Audio Console, turn on "Use MIDI audio console" and set the protocol to MCU Compatible.',
    "Choose this device's MIDI port as the input and the output, then restart Resolve.",
  ],
  tips: ['Faders, mute, solo and pan work on the Fairlight page.'],
  rows: [BANK_ROW, CHANNEL_ROW, SHUTTLE_ROW, TRANSPORT_ROW],
  layers: [],
};
