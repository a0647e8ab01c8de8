import { z } from 'zod';

import type { ControlAccessibility } from '@/core/surface/scene';
import {
  findSongDirectionAt,
  getSetListGeometry,
} from '@/core/surface/controlGeometry/setListGeometry';
import type { Rect } from '@/core/surface/geometry';
import type { SetListReadout, SetListVisual } from '@/core/surface/visuals';
import { commonFieldsSchema } from '../commonFields';
import { type ControlContext, type ControlParts, toSceneRect } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { VALUELESS_MEMBERS } from '../sharedMembers';
import { EMPTY_READOUT, NO_SONG_TEXTS } from '../SongInput';

export const setListModuleSchema = commonFieldsSchema.extend({ kind: z.literal('setList') });

type SetListModule = z.infer<typeof setListModuleSchema>;

/** For the Editor and thumbnails, which have no songs to show. */
const RESTING_READOUT: SetListReadout = {
  ...EMPTY_READOUT,
  now: { heading: 'Now', title: 'Current song', key: 'Key', tempo: 'BPM', cue: 'Its cue' },
  next: { ...NO_SONG_TEXTS, heading: 'Next', title: 'Next song' },
  canStepBack: true,
  canStepForward: true,
};

function createVisual({ color, label }: SetListModule, readout: SetListReadout): SetListVisual {
  return { ...readout, kind: 'setList', color, label };
}

function describeReadout({ now, next, problem }: SetListReadout): string {
  return [now, next]
    .filter(({ title }) => title !== '')
    .map(({ heading, title }) => (heading === '' ? `${title}.` : `${heading}: ${title}.`))
    .concat(problem)
    .join(' ')
    .trim();
}

function createControl(context: ControlContext<SetListModule>): ControlParts {
  const { model, state, frame, label, invalidate } = context;
  const { songs } = model;
  const { now, previousButton, nextButton } = getSetListGeometry(frame);
  let pressedDirection: 1 | -1 | undefined;

  const createButton = (name: string, rect: Rect, direction: 1 | -1): ControlAccessibility => ({
    label: name,
    role: 'button',
    frame: toSceneRect(frame, rect),
    getState: () => ({}),
    activate: () => songs.stepSong(direction),
  });

  return {
    getVisual: () => ({ ...createVisual(state.module, songs.getReadout()), pressedDirection }),
    accessibility: [
      {
        label,
        role: 'text',
        hint: state.module.helpText,
        frame: toSceneRect(frame, now),
        getState: () => ({ text: describeReadout(songs.getReadout()) }),
      },
      createButton('Previous song', previousButton, -1),
      createButton('Next song', nextButton, 1),
    ],
    behavior: {
      haptic: 'tap',
      begin(point) {
        const direction = findSongDirectionAt(frame, point);
        // A second finger on a button must not skip a song.
        if (direction === undefined || pressedDirection !== undefined) return undefined;
        pressedDirection = direction;
        songs.stepSong(direction);
        return {
          end() {
            pressedDirection = undefined;
            invalidate();
          },
        };
      },
    },
  };
}

export const setListDefinition: ModuleKindDefinition<SetListModule> = {
  ...VALUELESS_MEMBERS,
  name: 'Set list',
  defaults: { w: 48, h: 24, defaultValues: [] },
  styles: ['standard'],
  triggers: [],
  createPlayableFields: () => ({}),
  isMomentary: () => false,
  getTargetSide(_module, _cell, frame) {
    const { width, height } = getSetListGeometry(frame).previousButton;
    return Math.min(width, height);
  },
  createVisual: ({ module }) => createVisual(module, RESTING_READOUT),
  createControl,
};
