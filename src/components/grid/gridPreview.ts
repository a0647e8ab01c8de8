import { SAMPLE_TRACKS } from '@/content/grid/sampleSet';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { computeGridLayout } from '@/core/controllers/grid/gridLayout';
import { divideRect } from '@/core/surface/splitRect';
import { getPaletteRgb, getScreenColor, PALETTE_INDICES } from '@/core/protocols/launchpad/palette';
import { GRID_SIZE } from '@/core/protocols/launchpad/protocol';
import type { Rect } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import { createScenePreview, type SurfacePreview } from '@/components/surface/SurfacePreview';
import { drawGridVisual } from './drawGridVisual';
import type { GridControl } from '@/core/controllers/grid/scene/sceneContext';
import {
  type GridPadVisual,
  type GridVisual,
  UNLIT_PAD,
} from '@/core/controllers/grid/scene/gridVisuals';

const PREVIEW_SIZE = { width: 800, height: 600 };

function getSamplePad(trackIndex: number, sceneIndex: number): GridPadVisual {
  const track = SAMPLE_TRACKS[trackIndex];
  const slot = track?.slots[sceneIndex];
  if (!track || slot === '.') return UNLIT_PAD;
  const isPlaying = slot === '>';
  const paletteIndex = isPlaying ? PALETTE_INDICES.green : track.paletteIndex;
  const color = getScreenColor(getPaletteRgb(paletteIndex));
  return isPlaying
    ? { kind: 'gridPad', fill: 'bright', color, mark: 'playing' }
    : { kind: 'gridPad', fill: 'static', color };
}

function createStaticControl(frame: Rect, visual: GridVisual): GridControl {
  return { key: `${frame.x} ${frame.y}`, frame, getVisual: () => visual };
}

function createStaticButton(frame: Rect, icon: string | undefined): GridControl {
  return createStaticControl(frame, {
    kind: 'gridButton',
    isDimmed: false,
    button: {
      kind: 'button',
      style: 'standard',
      color: palette.accent,
      idleColor: 'neutral',
      label: '',
      icon,
      hasIndicator: false,
      isLit: false,
      isTouched: false,
    },
  });
}

/** Clips belong to the DAW and are not stored, so a thumbnail shows a sample set. */
export function createGridPreview(document: ControllerDocument): SurfacePreview {
  const isRotated = (document.grid?.rotation ?? 'none') !== 'none';
  const { padArea, gap, topButtons, sideButtons } = computeGridLayout(
    PREVIEW_SIZE,
    'hardware',
    isRotated,
    'arrows'
  );
  const pads = divideRect(padArea, GRID_SIZE, GRID_SIZE, gap).map((frame, index) => {
    const row = Math.floor(index / GRID_SIZE);
    const column = index % GRID_SIZE;
    return createStaticControl(
      frame,
      isRotated ? getSamplePad(row, column) : getSamplePad(column, row)
    );
  });
  const arrows = ['menu-up', 'menu-down', 'menu-left', 'menu-right'];
  const controls = [
    ...topButtons.flatMap((frame, index) =>
      frame ? createStaticButton(frame, arrows[index]) : []
    ),
    ...sideButtons.map((frame) => createStaticButton(frame, 'play')),
    ...pads,
  ];
  return createScenePreview({ ...PREVIEW_SIZE, controls }, drawGridVisual);
}
