import type { Guide } from './Guide';
import { createVideoSearch } from './guideLinks';

export const SYNTH_EDITING_GUIDE: Guide = {
  id: 'edit-a-synthesizer',
  category: 'basics',
  title: 'Edit a hardware synthesizer',
  summary: 'Build controls by turning its knobs, read a patch back, and vary it.',
  sections: [
    {
      title: 'Connect both ways',
      steps: [
        'For a DX7 or a Roland GS module, tap New in the Library, then Modular, and pick its layout.',
        'Connect the synthesizer’s MIDI In and Out. In Connections, turn on both In and Out.',
        'On the synthesizer, allow it to send and receive SysEx. A DX7 must show SYS INFO AVAIL.',
        'Open SysEx settings, in Connections or in any SysEx event, and enter the synthesizer’s device id.',
      ],
    },
    {
      title: 'Build by turning',
      steps: [
        'On the synthesizer, turn on the sending of edits. It may be called Tx Edit or Parameter Send.',
        'In the Editor, open the page settings and tap Build by turning.',
        'Turn one knob from end to end, and name it. Pause briefly, then take the next.',
        'Tap Add. For a single module, tap Learn in its event instead.',
      ],
    },
    {
      title: 'Turn a message from the manual into a control',
      steps: [
        'In the Editor, add a knob, and change the type of its event to SysEx.',
        'Paste the manual’s example into “Bytes in hex”. F0H and 0xF0 both work.',
        'If the message ends with a checksum, tap Checksum and choose the kind that the manual names.',
        'Tap the byte that holds the value, and choose Value. For a value in several bytes, then tap the Value button and choose how it is split.',
        'Set the knob’s Min and Max to the range in the manual. For a signed value, give the event a negative min under Options.',
      ],
    },
    {
      title: 'Read a patch',
      steps: [
        'In SysEx settings, start from the nearest dump format, and enter the request and the reply from your manual.',
        'Add a button, and give it the action “Get patch”.',
        'In each control’s event, enter its position in the patch dump. Or tap Learn beside it, and get the patch with that parameter at its lowest, then at its highest. Roland and XG controls need neither.',
        'For the patch name, add a display, and enter the position and the number of letters.',
      ],
    },
    {
      title: 'Design a sound',
      steps: [
        'Give a button the action “Compare”. It switches between your edits and the patch as you read or recalled it.',
        'Give another “Randomize a page” or “Randomize a panel”, and a third “Undo Randomize”. Start with an amount of 25.',
        'Turn on “Leave out of Randomize” for each module that must stay. Volume and programs stay anyway.',
        'For a long list of waves, give a stepper named steps, tap Edit as a table, and paste the names. In Play, tap its middle to search them.',
      ],
    },
  ],
  tips: [
    'If an older synthesizer misses changes or reports a full buffer, raise the SysEx interval. 50 ms suits a DX7, and 40 ms a GS module.',
    'The original DX7 ignores requests. Select a voice on it, and it sends that voice by itself.',
    'A patch with a wrong length or checksum is never used. If that keeps happening, try another MIDI interface: some cheap ones lose bytes.',
  ],
  links: [createVideoSearch('MIDI SysEx basics')],
};
