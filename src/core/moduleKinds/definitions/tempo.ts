import { z } from 'zod';

import type { CancelTimer } from '@/core/common/clock';
import { createIntegerSchema } from '@/core/common/fieldSchemas';
import { clamp } from '@/core/common/math';
import {
  DEFAULT_TEMPO_BPM,
  MAX_TEMPO_BPM,
  type MidiClock,
  type MidiClockState,
  MIN_TEMPO_BPM,
  tempoSchema,
} from '@/core/common/tempo';
import { containsPoint } from '@/core/surface/geometry';
import type { ControlAccessibility, PointerBehavior } from '@/core/surface/scene';
import {
  getTempoGeometry,
  TEMPO_KEYS,
  type TempoKey,
} from '@/core/surface/controlGeometry/tempoGeometry';
import type { TempoVisual } from '@/core/surface/visuals';
import { commonFieldsSchema } from '../commonFields';
import { type ControlContext, type ControlParts, toSceneRect } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import type { ModuleState } from '../moduleState';
import { VALUELESS_MEMBERS } from '../sharedMembers';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

export const tempoModuleSchema = commonFieldsSchema.extend({
  kind: z.literal('tempo'),
  /** The controller's first Tempo module sets the tempo until the user changes it. */
  tempoBpm: tempoSchema,
  beatsPerBar: createIntegerSchema('a count of beats', 1, 12),
});

type TempoModule = z.infer<typeof tempoModuleSchema>;

function describeClock({ mode, isRunning, receiverCount }: MidiClockState): string {
  if (mode === 'following') return 'Following';
  if (mode === 'waiting') return 'Waiting for clock';
  if (receiverCount === 0) return 'No device gets clock';
  return isRunning ? 'Sending clock' : 'Stopped';
}

function createVisual({ module }: ModuleState<TempoModule>): TempoVisual {
  const { color, beatsPerBar, tempoBpm } = module;
  const tempoText = tempoBpm.toFixed(1);
  return { kind: 'tempo', color, tempoText, statusText: '', beatsPerBar, hasKeys: true };
}

/** Goes to the next whole tempo, also from a tapped one such as 117.6. */
function stepTempo(midiClock: MidiClock, direction: 1 | -1): void {
  const { tempoBpm } = midiClock.getState();
  const nextBpm = (direction === 1 ? Math.floor(tempoBpm) : Math.ceil(tempoBpm)) + direction;
  midiClock.setTempo(clamp(nextBpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM));
}

const KEY_COMMANDS: Record<TempoKey, (midiClock: MidiClock) => void> = {
  slower: (midiClock) => stepTempo(midiClock, -1),
  faster: (midiClock) => stepTempo(midiClock, 1),
  tap: (midiClock) => midiClock.tap(),
  transport: (midiClock) => (midiClock.getState().isRunning ? midiClock.stop() : midiClock.start()),
};

function listElements(context: ControlContext<TempoModule>): ControlAccessibility[] {
  const { model, state, frame, label, onTypeValue } = context;
  const { midiClock } = model;
  const geometry = getTempoGeometry(frame);
  return [
    {
      label: 'Beats per minute',
      role: 'adjustable',
      frame: toSceneRect(frame, geometry.readout),
      getState() {
        const clockState = midiClock.getState();
        return {
          value: { min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM, now: Math.round(clockState.tempoBpm) },
          text: `${clockState.tempoBpm.toFixed(1)} BPM, ${describeClock(clockState)}`,
        };
      },
      adjust: (direction) => stepTempo(midiClock, direction),
      activate: () => onTypeValue?.(state),
    },
    {
      label: 'Tap',
      role: 'button',
      frame: toSceneRect(frame, geometry.tap),
      getState: () => ({}),
      activate: midiClock.tap,
    },
    {
      label,
      role: 'switch',
      hint: state.module.helpText,
      frame: toSceneRect(frame, geometry.transport),
      getState: () => ({ isChecked: midiClock.getState().isRunning }),
      activate: () => KEY_COMMANDS.transport(midiClock),
    },
  ];
}

/** Keys act on touch-down, because a tap is a point in time. A tap on the readout types a tempo. */
function createControl(context: ControlContext<TempoModule>): ControlParts {
  const { model, state, frame, invalidate, onTypeValue } = context;
  const { midiClock, clock } = model;
  const geometry = getTempoGeometry(frame);
  let pressedKey: TempoKey | undefined;

  function pressKey(key: TempoKey): ReturnType<PointerBehavior['begin']> {
    let cancelRepeat: CancelTimer | undefined;
    function runCommand(repeatDelayMs: number): void {
      KEY_COMMANDS[key](midiClock);
      if (key !== 'slower' && key !== 'faster') return;
      cancelRepeat = clock.startTimer(() => runCommand(REPEAT_INTERVAL_MS), repeatDelayMs);
    }
    runCommand(REPEAT_DELAY_MS);
    pressedKey = key;
    invalidate();
    return {
      end() {
        cancelRepeat?.();
        pressedKey = undefined;
        invalidate();
      },
    };
  }

  return {
    getVisual() {
      const clockState = midiClock.getState();
      const beatIndex = Math.floor(midiClock.getBeatPosition()) % state.module.beatsPerBar;
      return {
        ...createVisual(state),
        tempoText: clockState.mode === 'waiting' ? '---.-' : clockState.tempoBpm.toFixed(1),
        statusText: describeClock(clockState),
        beatIndex: clockState.isRunning ? beatIndex : undefined,
        hasKeys: clockState.mode === 'internal',
        pressedKey,
      };
    },
    accessibility: listElements(context),
    behavior: {
      haptic: 'tap',
      begin(point) {
        if (midiClock.getState().mode !== 'internal') return undefined;
        if (containsPoint(geometry.readout, point)) {
          return { end: (reason) => reason === 'lift' && onTypeValue?.(state) };
        }
        const key = TEMPO_KEYS.find((candidate) => containsPoint(geometry[candidate], point));
        return key && pressKey(key);
      },
    },
  };
}

export const tempoDefinition: ModuleKindDefinition<TempoModule> = {
  ...VALUELESS_MEMBERS,
  name: 'Tempo',
  defaults: { w: 17, h: 23, defaultValues: [], tempoBpm: DEFAULT_TEMPO_BPM, beatsPerBar: 4 },
  styles: ['standard'],
  triggers: [],
  createPlayableFields: () => ({}),
  isMomentary: () => false,
  getTargetSide(_module, _cell, frame) {
    const { slower } = getTempoGeometry(frame);
    return Math.min(slower.width, slower.height);
  },
  createVisual,
  createControl,
};
