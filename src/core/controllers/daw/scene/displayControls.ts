import { SMALL_TEXT_LENGTH } from '@/core/protocols/hui/protocol';
import type { Rect } from '@/core/surface/geometry';
import type { PointerBehavior } from '@/core/surface/scene';
import type { DawModel } from '../dawModel';
import type { BankPositionVisual } from './dawVisuals';
import type { DawControl, SceneContext } from './sceneContext';

const MIN_SWIPE_DISTANCE = 48;

/** A swipe to the left brings in the tracks on the right, as on a list. It banks once, on lift. */
function createSwipeBehavior(model: DawModel): PointerBehavior {
  return {
    begin(start) {
      let latest = start;
      return {
        move(point) {
          latest = point;
        },
        end(reason) {
          const distance = latest.x - start.x;
          const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(latest.y - start.y));
          if (reason !== 'lift' || Math.abs(distance) < minDistance) return;
          model.changeBank(distance < 0 ? 'bankRight' : 'bankLeft');
        },
      };
    },
  };
}

function joinRows(rows: readonly string[]): string {
  return rows.join(' ').replace(/ +/g, ' ').trim();
}

export function createDisplayControl(
  { model, settings }: SceneContext,
  index: number,
  frame: Rect
): DawControl {
  const { indicators } = model;
  function getRows(): string[] {
    const rows = indicators.getDisplayRows(index);
    return settings.protocolId === 'hui' ? [rows[0].slice(0, SMALL_TEXT_LENGTH)] : rows;
  }
  return {
    key: `display ${index}`,
    frame,
    sources: [
      ['display', index],
      ['color', index],
    ],
    // Only the main unit has Bank buttons.
    behavior: settings.isExtender ? undefined : createSwipeBehavior(model),
    getVisual: () => ({
      kind: 'displayCell',
      color: indicators.getStripColor(index),
      rows: getRows(),
    }),
    accessibility: [
      {
        label: `Display ${index + 1}`,
        role: 'text',
        getState: () => ({ text: joinRows(getRows()) }),
      },
    ],
  };
}

export function createMainDisplayControl({ model }: SceneContext, frame: Rect): DawControl {
  const { getMainRows } = model.indicators;
  return {
    key: 'main display',
    frame,
    sources: [['mainDisplay', 0]],
    behavior: createSwipeBehavior(model),
    getVisual: () => ({ kind: 'mainDisplay', rows: getMainRows() }),
    accessibility: [
      { label: 'Main display', role: 'text', getState: () => ({ text: joinRows(getMainRows()) }) },
    ],
  };
}

/** Which tracks the strips show, such as "17–32 of 96". */
export function createBankPositionControl(
  { model: { trackFinder }, settings }: SceneContext,
  frame: Rect
): DawControl {
  const { color } = settings.template;
  function getVisual(): BankPositionVisual {
    const offset = trackFinder.getOffset();
    const trackCount = trackFinder.getState().list?.names.length;
    if (offset === undefined || !trackCount)
      return { kind: 'bankPosition', color, text: `${settings.stripCount} strips` };
    const lastNumber = Math.min(trackCount, offset + settings.stripCount);
    return {
      kind: 'bankPosition',
      color,
      text: `${offset + 1}–${lastNumber} of ${trackCount}`,
      range: [offset / trackCount, lastNumber / trackCount],
    };
  }
  return {
    key: 'bank position',
    frame,
    sources: [['trackNumbers', 0]],
    getVisual,
    accessibility: [
      { label: 'Shown tracks', role: 'text', getState: () => ({ text: getVisual().text }) },
    ],
  };
}
