import { clamp, scalePosition } from '@/core/common/math';
import { divideRect } from '@/core/surface/splitRect';
import type { FaderTouch } from '../gridInput';
import type { FaderSetup } from '@/core/protocols/launchpad/settingCommand';
import { getPaletteRgb } from '@/core/protocols/launchpad/palette';
import { GRID_SIZE } from '@/core/protocols/launchpad/protocol';
import { getRotatedFaderIndex } from '../rotation';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { getFaderGeometry } from '@/core/surface/controlGeometry/faderGeometry';
import { insetRect, type Rect } from '@/core/surface/geometry';
import { createFaderBehavior } from '@/core/surface/behaviors/sliderBehavior';
import {
  getFaderKey,
  getLedColor,
  type GridControl,
  type GridControlContext,
} from './sceneContext';
import { FADER_INSET, type GridFaderVisual, splitFaderSlot } from './gridVisuals';

const CENTER_VALUE = 64;
const ACCESSIBLE_STEP = 4;
/** A horizontal fader that is shorter than this has its captions at its sides. */
const MIN_CAPTIONED_HEIGHT = 60;

function formatFaderValue({ isBipolar }: FaderSetup, value: number): string {
  if (!isBipolar) return `${value}`;
  const offset = value - CENTER_VALUE;
  return offset > 0 ? `+${offset}` : `${offset}`;
}

function createFaderControl(
  { model }: GridControlContext,
  faderIndex: number,
  frame: Rect,
  isHorizontal: boolean
): GridControl {
  const { state } = model;
  const hasCaptions = frame.height >= MIN_CAPTIONED_HEIGHT;
  const captions = { hasLabel: hasCaptions, hasValue: hasCaptions };
  const body = hasCaptions ? insetRect(frame, FADER_INSET) : splitFaderSlot(frame).fader;
  const geometry = getFaderGeometry(body, { ...captions, isHorizontal });
  const getValue = (): number =>
    state.faderValues[state.faders[faderIndex]?.controlNumber ?? -1] ?? 0;
  let touch: FaderTouch | undefined;

  function getVisual(): GridFaderVisual {
    const setup = state.faders[faderIndex];
    if (!setup?.paletteIndex) return { kind: 'gridFader' };
    const texts = { label: `${faderIndex + 1}`, valueText: formatFaderValue(setup, getValue()) };
    return {
      kind: 'gridFader',
      sideCaptions: hasCaptions ? undefined : texts,
      fader: {
        kind: 'fader',
        style: 'standard',
        color: getLedColor(model, getPaletteRgb(setup.paletteIndex)),
        ...(hasCaptions ? texts : { label: '', valueText: '' }),
        position: getValue() / MAX_7_BIT,
        isBipolar: setup.isBipolar,
        isTouched: state.deferredFaderValues.has(setup.controlNumber),
        isHorizontal,
      },
    };
  }

  return {
    key: getFaderKey(faderIndex),
    frame,
    getVisual,
    behavior: createFaderBehavior(geometry, {
      getPosition: () => getValue() / MAX_7_BIT,
      setPosition: (position) => touch?.setValue(scalePosition(position, 0, MAX_7_BIT)),
      onTouch() {
        touch = model.touchFader(faderIndex);
      },
      onDoubleTap() {
        if (state.faders[faderIndex]?.isBipolar) touch?.setValue(CENTER_VALUE);
      },
      onRelease: () => touch?.release(),
    }),
    accessibility: [
      {
        label: `Fader ${faderIndex + 1}`,
        role: 'adjustable',
        getState() {
          const setup = state.faders[faderIndex];
          const text = setup?.paletteIndex ? formatFaderValue(setup, getValue()) : 'Unused';
          return { value: { min: 0, max: MAX_7_BIT, now: getValue() }, text };
        },
        adjust(direction) {
          const adjustment = model.touchFader(faderIndex);
          adjustment?.setValue(clamp(getValue() + direction * ACCESSIBLE_STEP, 0, MAX_7_BIT));
          adjustment?.release();
        },
      },
    ],
  };
}

/** The eight faders that replace the pads. `isBankHorizontal` is the host's orientation. */
export function createFaderControls(
  context: GridControlContext,
  isBankHorizontal: boolean
): GridControl[] {
  const { layout, rotation } = context;
  const isHorizontal = isBankHorizontal === (rotation === 'none');
  const frames = isHorizontal
    ? divideRect(layout.padArea, 1, GRID_SIZE, layout.gap)
    : divideRect(layout.padArea, GRID_SIZE, 1, layout.gap);
  return frames.map((frame, slotIndex) => {
    const faderIndex = getRotatedFaderIndex(rotation, isBankHorizontal, slotIndex);
    return createFaderControl(context, faderIndex, frame, isHorizontal);
  });
}
