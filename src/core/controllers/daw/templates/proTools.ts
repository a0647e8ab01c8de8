import { BUTTON_GROUPS } from '@/core/protocols/dawSurface/buttonIds';
import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  LOOP_ROW,
  SCRUB_ROW,
  SHUTTLE_ROW,
  TRANSPORT_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from './standardButtons';

export const PRO_TOOLS_TEMPLATE: DawTemplate = {
  id: 'proTools',
  name: 'Pro Tools',
  color: '#A988FF',
  protocolId: 'hui',
  // The 0 dB mark printed on a Yamaha DM2000, in the 9 bits that HUI transmits.
  unityValue: 13152,
  holdsMeters: true,
  isVerified: false,
  // An automation mode is held while a strip's Auto is pressed, so it latches as a modifier does.
  modifierIds: [
    ...BUTTON_GROUPS.modifier,
    'read',
    'write',
    'trim',
    'touch',
    'latch',
    'automationOff',
  ],
  setupSteps: [
    'Open Setup > Peripherals > MIDI Controllers.',
    'In row 1, choose the type HUI and 8 channels.',
    "Choose this device's MIDI port for both Receive From and Send To, and click OK.",
  ],
  extenderStep: 'For 16 strips, add a second HUI in row 2, on the second port.',
  tips: [
    'Keep Faderloom open. In the background it cannot answer Pro Tools, which may then report that it lost the HUI.',
    'A dialog in Pro Tools appears on the main display and blocks the surface until you close it.',
    'HUI has no master fader. Add a Master Fader track and bank to it.',
    "A strip's Auto is green in Read, orange in Touch and Latch, and red in Write.",
    'A narrow strip shows Insert in place of Auto while the Plug-in tab is selected.',
  ],
  rows: [
    { labels: { assignPan: 'Pan' }, description: 'Put pan on the V-pots.' },
    {
      labels: {
        sendA: 'Send A',
        sendB: 'Send B',
        sendC: 'Send C',
        sendD: 'Send D',
        sendE: 'Send E',
      },
      description: "Put that send's level on the V-pots.",
    },
    {
      labels: { input: 'Input', output: 'Output', assign: 'Assign' },
      description: 'Hold Input or Output to see the routing. With Assign on, the V-pots change it.',
      isHeld: true,
    },
    { labels: { sendMute: 'Send Mute' }, description: 'Make a V-pot push mute the send.' },
    BANK_ROW,
    CHANNEL_ROW,
    {
      labels: { flip: 'Flip' },
      description: 'Put the chosen send on the faders. A HUI labels this switch Shift.',
    },
    {
      labels: {
        f1: 'F1',
        f2: 'F2',
        f3: 'F3',
        f4: 'F4',
        f5: 'F5',
        f6: 'F6',
        f7: 'F7',
        f8: 'F8/Esc',
      },
      description: 'F1 clears held clips, and F8 cancels a dialog.',
      isHeld: true,
    },
    {
      labels: {
        mixWindow: 'Mix',
        editWindow: 'Edit',
        transportWindow: 'Transport',
        memoryWindow: 'Memory Locations',
        statusWindow: 'Status',
        pluginWindow: 'Plug-in Window',
      },
      description: 'Show or hide that window.',
    },
    {
      labels: { shift: 'Shift', option: 'Option', control: 'Control', command: 'Cmd/Alt' },
      description:
        'Shift adds to a selection, Option applies to all tracks, Control suspends a group, and Cmd/Alt makes a V-pot finer.',
    },
    {
      labels: {
        read: 'Read',
        write: 'Write',
        trim: 'Trim',
        touch: 'Touch',
        latch: 'Latch',
        automationOff: 'Off',
      },
      description: "Hold an automation mode, or tap it to keep it on, then press a strip's Auto.",
    },
    { labels: { automationSuspend: 'Suspend' }, description: 'Suspend all automation.' },
    {
      labels: { automationStatus: 'Show Modes' },
      description: "Hold to see each track's automation mode.",
      isHeld: true,
    },
    {
      labels: {
        enableFader: 'Auto Volume',
        enablePan: 'Auto Pan',
        enableMute: 'Auto Mute',
        enableSend: 'Auto Send',
        enableSendMute: 'Auto Snd Mute',
        enablePlugin: 'Auto Plug-in',
      },
      description: 'Allow automation of that kind to be written.',
    },
    {
      labels: { save: 'Save', undo: 'Undo' },
      description: 'Save the session, or undo the last change. Save may need a second press.',
    },
    {
      labels: {
        cut: 'Cut',
        copy: 'Copy',
        paste: 'Paste',
        delete: 'Delete',
        separate: 'Separate',
        capture: 'Capture',
      },
      description: 'Edit the selection.',
    },
    {
      labels: { editMode: 'Edit Mode', editTool: 'Edit Tool' },
      description: 'Choose the next edit mode or tool.',
    },
    {
      labels: { markIn: 'In', markOut: 'Out' },
      description: 'Set the start or the end of the selection.',
    },
    {
      labels: {
        parameter1: 'Param 1',
        parameter2: 'Param 2',
        parameter3: 'Param 3',
        parameter4: 'Param 4',
      },
      description:
        'Tap a parameter knob to choose the insert or the switch that the main display shows above it.',
    },
    {
      labels: { pluginView: 'Insert/Param' },
      description:
        "Show a track's inserts or one plug-in's parameters. A strip's Insert chooses the track, and the last knob turns the pages.",
    },
    {
      labels: { pluginAssign: 'Choose Plug-in', pluginBypass: 'Bypass', pluginCompare: 'Compare' },
      description: 'Replace, bypass or compare the plug-in on the main display.',
    },
    {
      labels: {
        keypad0: '0',
        keypad1: '1',
        keypad2: '2',
        keypad3: '3',
        keypad4: '4',
        keypad5: '5',
        keypad6: '6',
        keypad7: '7',
        keypad8: '8',
        keypad9: '9',
        keypadPoint: '.',
        keypadPlus: '+',
        keypadMinus: '−',
        keypadMultiply: '*',
        keypadDivide: '/',
        keypadEquals: '=',
        keypadClear: 'Clear',
        keypadEnter: 'Enter',
      },
      description: "The computer's numeric keypad, for memory locations and times.",
    },
    LOOP_ROW,
    {
      labels: { returnToZero: 'Start', goToEnd: 'End' },
      description: 'Go to the start or the end of the session.',
    },
    {
      labels: { online: 'Online', quickPunch: 'Punch' },
      description: 'Follow incoming timecode, or turn QuickPunch on or off.',
    },
    {
      labels: { preRoll: 'Pre', postRoll: 'Post' },
      description: 'Turn pre-roll or post-roll on or off.',
    },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [ZOOM_LAYER],
};
