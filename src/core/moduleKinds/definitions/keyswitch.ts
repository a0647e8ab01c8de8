import { z } from 'zod';

import { clamp } from '@/core/common/math';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import { TAP_SLOP } from '@/core/surface/behaviors/dragBehavior';
import type { Point, Size } from '@/core/surface/geometry';
import {
  findKeyswitchIndex,
  getKeyswitchCell,
  getKeyswitchGeometry,
  getRevealingScrollOffset,
  getScrollOffsetAt,
  type KeyswitchGeometry,
} from '@/core/surface/controlGeometry/keyswitchGeometry';
import type { ControlAccessibility, PointerDrag } from '@/core/surface/scene';
import type { KeyswitchVisual } from '@/core/surface/visuals';
import { commonFieldsSchema, keyswitchBankSchema } from '../commonFields';
import { type ControlContext, type ControlParts, toSceneRect } from '../controlContext';
import { createKeyswitchEntry, getEntryVisuals } from '../keyswitchEntries';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import type { ModuleState } from '../moduleState';
import { formatPosition, NO_VALUE_TEXT } from '../valueText';

const FIRST_KEYSWITCH_NOTE = 24;
const DEFAULT_ARTICULATIONS = ['Legato', 'Sustain', 'Staccato', 'Pizzicato'];

export const keyswitchSchema = commonFieldsSchema.extend({
  kind: z.literal('keyswitch'),
  keyswitch: keyswitchBankSchema,
});

type KeyswitchModule = z.infer<typeof keyswitchSchema>;

function createVisual(state: ModuleState<KeyswitchModule>, middleC: MiddleC): KeyswitchVisual {
  const { color, keyswitch } = state.module;
  return {
    kind: 'keyswitch',
    color,
    entries: getEntryVisuals(keyswitch.entries, middleC),
    columnCount: keyswitch.columnCount,
    selectedIndex: state.selectedIndex,
    scrollOffset: 0,
  };
}

function getEntrySide({ keyswitch }: KeyswitchModule, _cell: Size, frame: Size): number {
  const geometry = getKeyswitchGeometry(frame, keyswitch.entries.length, keyswitch.columnCount);
  return Math.min(geometry.columnPitch, geometry.rowPitch);
}

/** Entries that scroll have no fixed frame, so a scrolling bank is one adjustable element. */
function createKeyswitchElements(
  { model, state, frame, label }: ControlContext<KeyswitchModule>,
  geometry: KeyswitchGeometry
): ControlAccessibility[] {
  const { entries } = state.module.keyswitch;
  const selectEntry = (entryIndex: number): void =>
    model.pressKeyswitch(state, entryIndex)?.release();
  if (!geometry.scrollBar) {
    return entries.map((entry, entryIndex) => ({
      label: entry.label,
      role: 'switch',
      hint: state.module.helpText,
      frame: toSceneRect(frame, getKeyswitchCell(geometry, entryIndex, 0)),
      getState: () => ({ isChecked: state.selectedIndex === entryIndex }),
      activate: () => selectEntry(entryIndex),
    }));
  }
  // A bank in hold mode keeps no selection to step from.
  let adjustedIndex = -1;
  const getIndex = (): number => state.selectedIndex ?? adjustedIndex;
  return [
    {
      label,
      role: 'adjustable',
      hint: state.module.helpText,
      getState: () => ({
        value: { min: 0, max: entries.length, now: getIndex() + 1 },
        text: entries[getIndex()]?.label ?? 'Nothing selected',
      }),
      adjust(direction) {
        adjustedIndex = clamp(getIndex() + direction, 0, entries.length - 1);
        if (adjustedIndex !== state.selectedIndex) selectEntry(adjustedIndex);
      },
    },
  ];
}

function createControl(context: ControlContext<KeyswitchModule>): ControlParts {
  const { model, state, frame, middleC, invalidate } = context;
  const { keyswitch } = state.module;
  const geometry = getKeyswitchGeometry(frame, keyswitch.entries.length, keyswitch.columnCount);
  let scrollOffset = 0;
  let revealedIndex: number | undefined;

  /** Follows a selection made elsewhere: by search, a preset, the host or another window. */
  function getScrollOffset(): number {
    const { selectedIndex } = state;
    if (selectedIndex !== undefined && selectedIndex !== revealedIndex) {
      scrollOffset = getRevealingScrollOffset(geometry, selectedIndex, scrollOffset);
    }
    revealedIndex = selectedIndex;
    return scrollOffset;
  }

  function scrollTo(offset: number): void {
    scrollOffset = clamp(offset, 0, geometry.maxScrollOffset);
    invalidate();
  }

  function beginScrollBarDrag(start: Point): PointerDrag {
    const scrollToPoint = ({ y }: Point): void => scrollTo(getScrollOffsetAt(geometry, y));
    scrollToPoint(start);
    return { move: scrollToPoint, end: () => undefined };
  }

  /** Selects on lift, because only then is it clear that the finger did not mean to scroll. */
  function beginScrollOrTap(start: Point, entryIndex: number): PointerDrag {
    const startOffset = scrollOffset;
    let isScrolling = false;
    return {
      move({ y }) {
        isScrolling ||= Math.abs(y - start.y) > TAP_SLOP;
        if (isScrolling) scrollTo(startOffset + start.y - y);
      },
      end(reason) {
        if (reason === 'lift' && !isScrolling) model.pressKeyswitch(state, entryIndex);
      },
    };
  }

  return {
    getVisual: () => ({ ...createVisual(state, middleC), scrollOffset: getScrollOffset() }),
    accessibility: createKeyswitchElements(context, geometry),
    behavior: {
      haptic: 'tap',
      begin(point) {
        const { scrollBar } = geometry;
        if (scrollBar && point.x >= scrollBar.x) return beginScrollBarDrag(point);
        const entryIndex = findKeyswitchIndex(geometry, point, getScrollOffset());
        if (entryIndex === undefined) return undefined;
        if (scrollBar && keyswitch.mode !== 'hold') return beginScrollOrTap(point, entryIndex);
        const hold = model.pressKeyswitch(state, entryIndex);
        return { end: () => hold?.release() };
      },
    },
  };
}

export const keyswitchDefinition: ModuleKindDefinition<KeyswitchModule> = {
  name: 'Keyswitch',
  defaults: { w: 24, h: 16, keyswitch: { mode: 'tap', entries: [] } },
  styles: ['standard'],
  triggers: [],
  axisTriggers: [],
  createPlayableFields(createId) {
    const entries = DEFAULT_ARTICULATIONS.map((label, index) =>
      createKeyswitchEntry(createId, label, FIRST_KEYSWITCH_NOTE + index)
    );
    return { keyswitch: { mode: 'tap', entries } };
  },
  isMomentary: () => false,
  hasStoredValue: (module) => module.keyswitch.mode !== 'hold',
  canTypeValue: () => false,
  formatPosition,
  getReadout: ({ module, selectedIndex = -1 }) => ({
    valueText: module.keyswitch.entries[selectedIndex]?.label ?? NO_VALUE_TEXT,
  }),
  getTargetSide: getEntrySide,
  createVisual,
  createControl,
};
