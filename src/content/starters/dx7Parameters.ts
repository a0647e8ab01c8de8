/** The controls for the parameters of a Yamaha DX7 voice. */

import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { formatHex } from '@/core/protocols/midi/hex';
import { encodeBase128 } from '@/core/protocols/sysex/dumpFormat';
import {
  createNamedSteps,
  getCellFrame,
  type StarterEvent,
  type StarterFields,
  type StarterFrame,
  type StarterModuleFactory,
} from './starterBuilder';

const STAGE_COUNT = 4;
/** Above 0, this level keeps an operator sounding after the key is released. */
const RELEASE_LEVEL_INDEX = 2 * STAGE_COUNT - 1;

/** A parameter's number is also its offset in the voice dump. */
export function createParameterEvent(number: number): StarterEvent {
  const sysexHex = `F0 43 {10+id} ${formatHex(encodeBase128(number, 2))} VV F7`;
  return { type: 'sysex', sysexHex, dumpField: { offset: number } };
}

export function createParameter(
  number: number,
  max = 99,
  value = 0,
  fields?: StarterFields
): StarterFields {
  const events = [createParameterEvent(number)];
  return { max, defaultValues: [value], startsUnknown: true, events, ...fields };
}

export function createChoice(number: number, labels: readonly string[], value = 0): StarterFields {
  return createParameter(number, labels.length - 1, value, { stepList: createNamedSteps(labels) });
}

export function createSwitch(number: number, value: number): StarterFields {
  return createParameter(number, 1, value, { buttonMode: 'toggle' });
}

/** Four rates from `firstParameter`, then four levels. */
export function createEnvelopeFaders(
  create: StarterModuleFactory,
  name: string,
  firstFrame: StarterFrame,
  firstParameter: number,
  levels: readonly number[]
): ControlModule[] {
  return [99, 99, 99, 99, ...levels].map((value, index) =>
    create(
      'fader',
      `${name} ${index < STAGE_COUNT ? 'R' : 'L'}${(index % STAGE_COUNT) + 1}`,
      getCellFrame(firstFrame, 2 * STAGE_COUNT, index),
      createParameter(firstParameter + index, 99, value, {
        ...(index === RELEASE_LEVEL_INDEX && { isExcludedFromRandomize: true }),
      })
    )
  );
}

/** The fields of a graph for the result of `createEnvelopeFaders`. */
export function createGraphFields(faders: readonly ControlModule[]): StarterFields {
  const stages = faders
    .slice(0, STAGE_COUNT)
    .map(({ id }, index) => ({ rateId: id, levelId: faders[STAGE_COUNT + index]?.id }));
  return { stages };
}
