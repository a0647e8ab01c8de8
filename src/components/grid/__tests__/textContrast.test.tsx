import { listLowContrasts } from '@tests/textContrast';
import { type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import { getPaletteRgb, getScreenColor } from '@/core/protocols/launchpad/palette';
import {
  type GridPadVisual,
  type GridVisual,
  UNLIT_PAD,
} from '@/core/controllers/grid/scene/gridVisuals';
import type { Size } from '@/core/surface/geometry';
import type { ButtonVisual } from '@/core/surface/visuals';
import { loadSurfaceFonts } from '@/components/surface/drawing/fonts';
import type { Painter } from '@/components/surface/drawing/Painter';
import { drawLiveVisual } from '../live/drawLiveVisual';

const PAD_SIZE = { width: 40, height: 40 };
const BUTTON_SIZE = { width: 72, height: 40 };
const HOST_COLORS = Array.from({ length: 127 }, (_, index) =>
  getScreenColor(getPaletteRgb(index + 1))
);
/** Buttons and faders lighten a dark color first, so a sample of the palette covers them. */
const SAMPLE_COLORS = HOST_COLORS.filter((_, index) => index % 9 === 0);

beforeAll(loadSurfaceFonts);

function listProblems(themeId: ThemeId, size: Size, visuals: GridVisual[]) {
  return visuals.flatMap((visual) => {
    const draw = (painter: Painter) => drawLiveVisual(painter, visual, size);
    return listLowContrasts({ ...size, draw }, themeId).map(
      (problem) => `${problem} ${JSON.stringify(visual)}`
    );
  });
}

function createPads(colors: string[], states: Partial<GridPadVisual>[]): GridPadVisual[] {
  return colors.flatMap((color) => states.map((state) => ({ ...UNLIT_PAD, color, ...state })));
}

function createButton(changes: Partial<ButtonVisual>): GridVisual {
  const button: ButtonVisual = {
    ...{ kind: 'button', style: 'standard', color: '#FF7A33', idleColor: 'neutral' },
    ...{ label: 'Session', hasIndicator: false, isLit: false, isTouched: false, ...changes },
  };
  return { kind: 'gridButton', button, isDimmed: false };
}

test('a Live clip has a readable name in every color and state', () => {
  const pads = [...SAMPLE_COLORS, '#FFFFFF', '#000000'].flatMap((color) =>
    ['stopped', 'queued', 'playing', 'recording'].map((state) => ({
      kind: 'clipPad',
      name: 'Full Kit',
      color,
      state,
    }))
  );
  expect(listProblems('default', { width: 128, height: 60 }, pads)).toEqual([]);
});

// A lit pad differs between the other themes only in its corners.
describe.each(['default', 'minimal'] as const)('a lit pad in the %s theme', (themeId) => {
  test('has a readable note name in every host color', () => {
    const pads = createPads(HOST_COLORS, [
      { fill: 'static' },
      { fill: 'static', isTouched: true },
      { fill: 'bright' },
      { fill: 'bright', isTouched: true },
      { fill: 'bright', level: 0.25 },
      { fill: 'outline', level: 0 },
      { fill: 'outline', level: 1 },
    ]).map((pad) => ({ ...pad, label: 'C#3' }));
    expect(listProblems(themeId, PAD_SIZE, pads)).toEqual([]);
  });

  test('has a visible clip mark in every host color', () => {
    const pads = createPads(HOST_COLORS, [
      { fill: 'bright', mark: 'playing' },
      { fill: 'bright', mark: 'playing', level: 0.25 },
      { fill: 'outline', mark: 'queued', level: 0 },
      { fill: 'outline', mark: 'queued', level: 1 },
    ]);
    expect(listProblems(themeId, PAD_SIZE, pads)).toEqual([]);
  });
});

describe.each(themeIdSchema.options)('text contrast in the %s theme', (themeId) => {
  test('of an unlit pad', () => {
    const pads = createPads(
      [UNLIT_PAD.color],
      [{ label: 'C3' }, { label: 'C3', isTouched: true }, { mark: 'armed' }]
    );
    expect(listProblems(themeId, PAD_SIZE, pads)).toEqual([]);
  });

  test('of a button', () => {
    const buttons = [
      {},
      { isTouched: true },
      ...SAMPLE_COLORS.map((color) => ({ color, isLit: true })),
    ].map(createButton);
    expect(listProblems(themeId, BUTTON_SIZE, buttons)).toEqual([]);
  });

  test('of a fader', () => {
    const faders = SAMPLE_COLORS.map<GridVisual>((color) => ({
      kind: 'gridFader',
      sideCaptions: { label: '1', valueText: '+13' },
      fader: {
        ...{ kind: 'fader', style: 'standard', color, label: '1', valueText: '100' },
        ...{ position: 0.5, isBipolar: false, isHorizontal: false, isTouched: true },
      },
    }));
    expect(listProblems(themeId, { width: 100, height: 160 }, faders)).toEqual([]);
  });

  test('of the host lamp', () => {
    const lamp: GridVisual = { kind: 'hostLamp', status: 'waiting' };
    expect(listProblems(themeId, BUTTON_SIZE, [lamp])).toEqual([]);
  });
});
