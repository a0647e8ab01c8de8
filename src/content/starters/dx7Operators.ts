/** The six operators of the DX7 starter. Each has a tab on the first page, and half of a page. */

import type { CreateId } from '@/core/document/createDocument';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import {
  createChoice,
  createEnvelopeFaders,
  createGraphFields,
  createParameter,
} from './dx7Parameters';
import {
  createModuleFactory,
  getCellFrame,
  HUES,
  type StarterFields,
  type StarterFrame,
} from './starterBuilder';

const OPERATOR_PARAMETER_COUNT = 21;
/** The note of break point 0. Break point 39 is middle C. */
const LOWEST_BREAK_POINT_NOTE = 21;
const CURVES = ['−Lin', '−Exp', '+Exp', '+Lin'];
const BREAK_POINTS = Array.from({ length: 100 }, (_, index) =>
  formatNoteName(LOWEST_BREAK_POINT_NOTE + index, 'C3')
);

export interface OperatorModules {
  tabButton: ControlModule;
  /** A panel with the output level, the envelope's graph and the oscillator. */
  tab: ControlModule[];
  /** The envelope's faders and the key scaling. An odd operator is on the left. */
  halfPage: ControlModule[];
}

export function createOperatorModules(createId: CreateId, operator: number): OperatorModules {
  const create = createModuleFactory(createId, HUES.cyan);
  const name = `OP${operator}`;
  // The dump starts with operator 6.
  const first = (6 - operator) * OPERATOR_PARAMETER_COUNT;
  const x = operator % 2 === 1 ? 0 : 48;
  const createKnobs = (
    firstFrame: StarterFrame,
    columnCount: number,
    knobs: Record<string, StarterFields>
  ): ControlModule[] =>
    Object.entries(knobs).map(([label, fields], index) =>
      create('knob', `${name} ${label}`, getCellFrame(firstFrame, columnCount, index), fields)
    );

  const envelope = createEnvelopeFaders(create, name, [x + 4, 22, 5, 18], first, [99, 99, 99, 0]);
  const createGraph = (frame: StarterFrame): ControlModule =>
    create('rateLevel', `${name} envelope`, frame, createGraphFields(envelope));
  const panel = create('panel', `Operator ${operator}`, [28, 16, 68, 34], {
    startsHidden: operator > 1,
  });
  const level = create(
    'fader',
    `${name} Level`,
    [30, 19, 9, 30],
    createParameter(first + 16, 99, operator === 1 ? 99 : 0)
  );

  return {
    tabButton: create('button', `Op ${operator}`, getCellFrame([29, 11, 11, 5], 6, operator - 1), {
      style: 'bar',
      sourceModuleId: level.id,
      events: [
        {
          type: 'action',
          trigger: 'press',
          action: { kind: 'showPanel', targetId: panel.id, mode: 'tab' },
        },
      ],
    }),
    tab: [
      panel,
      level,
      createGraph([41, 19, 54, 20]),
      ...createKnobs([41, 39, 9, 10], 6, {
        Mode: createChoice(first + 17, ['Ratio', 'Fixed']),
        Coarse: createParameter(first + 18, 31, 1),
        Fine: createParameter(first + 19),
        Detune: createParameter(first + 20, 14, 7, { isBipolar: true }),
        Velocity: createParameter(first + 15, 7),
        'Amp mod': createParameter(first + 14, 3),
      }),
    ],
    halfPage: [
      create('panel', `Operator ${operator}`, [x, 0, 48, 62], {
        caption: 'Envelope and key scaling',
      }),
      createGraph([x + 1, 3, 46, 18]),
      ...envelope,
      ...createKnobs([x + 3, 41, 14, 10], 3, {
        'Left depth': createParameter(first + 9),
        'Break point': createChoice(first + 8, BREAK_POINTS, 39),
        'Right depth': createParameter(first + 10),
        'Left curve': createChoice(first + 11, CURVES),
        'Rate scale': createParameter(first + 13, 7),
        'Right curve': createChoice(first + 12, CURVES),
      }),
    ],
  };
}
