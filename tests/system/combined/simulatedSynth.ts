import type { FakeMidi } from '@dev/midi.fake';
import type { Clock } from '@/core/common/clock';

/** Parameters 0..7 change by SysEx, and the others by the CC of their index. */
export const SYSEX_PARAMETER_COUNT = 8;
export const PARAMETER_COUNT = 64;
/** A DX7 voice takes this long on a 5-pin cable. */
export const DUMP_DURATION_MS = 52;

export const SYNTH_SETTINGS = {
  sysexIntervalMs: 50,
  patchDump: {
    requests: ['F0 7D 20 F7'],
    replies: [{ id: 'patch', header: 'F0 7D 00', dataLength: PARAMETER_COUNT }],
  },
};

/** Keeps the parameters that reach `portName`. A reply holds those of the time of its request. */
export function connectSynth(midi: FakeMidi, clock: Clock, portName: string) {
  const parameters = Array<number>(PARAMETER_COUNT).fill(0);
  let requestCount = 0;
  const createDump = () => [0xf0, 0x7d, 0x00, ...parameters, 0xf7];

  midi.addSendListener((message, receivingPortName) => {
    if (receivingPortName !== portName) return;
    const [status, first, command, index, value] = message;
    if (status === 0xb0 && first < PARAMETER_COUNT) parameters[first] = message[2];
    if (status === 0xf0 && command === 0x10) parameters[index] = value;
    if (status === 0xf0 && command === 0x20) {
      requestCount++;
      const dump = createDump();
      clock.startPreciseTimer(() => midi.injectMessage(dump, portName), DUMP_DURATION_MS);
    }
  });

  return {
    parameters,
    getRequestCount: () => requestCount,
    /** As from its own panel: every parameter becomes `value`, and it sends a dump unasked. */
    selectPatch(value: number) {
      parameters.fill(value);
      midi.injectMessage(createDump(), portName);
    },
  };
}
