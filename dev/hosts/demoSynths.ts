/** Synthesizers that transmit their knobs. Their bytes are written out, not made by the app's encoders. */

import type { CreateHost } from './SimulatedHost';

const STEP_MS = 10;
const KNOB_GAP_MS = 600;
const MAX_STEP_COUNT = 128;

export interface DemoKnob {
  name: string;
  min: number;
  max: number;
  encodeValue: (value: number) => number[][];
}

function encodeRoland(address: number[], data: number[]): number[][] {
  const body = [...address, ...data];
  const checksum = (128 - (body.reduce((sum, byte) => sum + byte, 0) % 128)) % 128;
  return [[0xf0, 0x41, 0x10, 0x42, 0x12, ...body, checksum, 0xf7]];
}

const splitNibbles = (value: number): number[] =>
  [12, 8, 4, 0].map((shift) => (value >> shift) & 0x0f);
const splitBytes = (value: number): number[] => [value >> 7, value & 0x7f];

const encodeDx7 = (parameter: number, value: number): number[][] => [
  [0xf0, 0x43, 0x10, ...splitBytes(parameter), value, 0xf7],
];
const encodeXg = (address: number[], data: number[]): number[][] => [
  [0xf0, 0x43, 0x10, 0x4c, ...address, ...data, 0xf7],
];

/** On channel 2. One `data` byte is CC 6, and a second is CC 38. */
function encodeNrpn(parameter: number, data: number[]): number[][] {
  const numbers = [99, 98, 6, 38];
  return [...splitBytes(parameter), ...data].map((byte, index) => [
    0xb1,
    numbers[index] ?? 0,
    byte,
  ]);
}

function createKnob(
  name: string,
  min: number,
  max: number,
  encodeValue: DemoKnob['encodeValue']
): DemoKnob {
  return { name, min, max, encodeValue };
}

/** By port name. */
export const DEMO_SYNTHS = {
  'Demo Roland': [
    createKnob('Reverb level', 0, 127, (value) => encodeRoland([0x40, 0x01, 0x33], [value])),
    createKnob('Reverb time', 0, 127, (value) => encodeRoland([0x40, 0x01, 0x34], [value])),
    createKnob('Master tune', 24, 2024, (value) => encodeRoland([0x40, 0, 0], splitNibbles(value))),
    createKnob('Key shift', 40, 88, (value) => encodeRoland([0x40, 0x00, 0x05], [value])),
    createKnob('Mono', 0, 1, (value) => encodeRoland([0x40, 0x11, 0x13], [value])),
  ],
  'Demo Yamaha': [
    createKnob('Algorithm', 0, 31, (value) => encodeDx7(134, value)),
    createKnob('Feedback', 0, 7, (value) => encodeDx7(135, value)),
    createKnob('OP6 rate 1', 0, 99, (value) => encodeDx7(0, value)),
    createKnob('Reverb return', 0, 127, (value) => encodeXg([0x02, 0x01, 0x0c], [value])),
    createKnob('Delay time', 1, 7150, (value) => encodeXg([0x02, 0x01, 0x42], splitBytes(value))),
  ],
  'Demo NRPN': [
    createKnob('Cutoff', 0, 164, (value) => encodeNrpn(15, splitBytes(value))),
    createKnob('Envelope amount', 0, 254, (value) => encodeNrpn(20, splitBytes(value))),
    createKnob('Vibrato rate', 14, 114, (value) => encodeNrpn(136, [value])),
    createKnob('Resonance', 0, 127, (value) => [[0xb1, 71, value]]),
    createKnob('Glide', 0, 16383, (value) => [
      [0xb1, 5, value >> 7],
      [0xb1, 37, value & 0x7f],
    ]),
  ],
} satisfies Record<string, DemoKnob[]>;

/** The values of one turn from `min` to `max`. A wide range skips some, as a real knob does. */
export function listSweepValues({ min, max }: DemoKnob): number[] {
  const stepCount = Math.min(max - min, MAX_STEP_COUNT);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Math.round(min + ((max - min) * index) / stepCount)
  );
}

/** Turns each of `knobs` from end to end, one after another, and then starts again. */
export function createDemoSynth(knobs: readonly DemoKnob[]): CreateHost {
  const steps = knobs.flatMap((knob) =>
    listSweepValues(knob).map((value) => ({
      messages: knob.encodeValue(value),
      delayMs: value === knob.max ? KNOB_GAP_MS : STEP_MS,
    }))
  );
  return (clock, send) => {
    function runStep(index: number): void {
      const { messages = [], delayMs = STEP_MS } = steps[index] ?? {};
      for (const message of messages) send(Uint8Array.from(message));
      cancelTimer = clock.startTimer(() => runStep((index + 1) % steps.length), delayMs);
    }
    let cancelTimer = clock.startTimer(() => runStep(0), KNOB_GAP_MS);
    return { receive: () => undefined, stop: () => cancelTimer() };
  };
}
