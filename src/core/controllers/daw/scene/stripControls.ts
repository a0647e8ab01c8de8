import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import { getFaderGeometry } from '@/core/surface/controlGeometry/faderGeometry';
import type { Rect } from '@/core/surface/geometry';
import { createResumableBehavior } from '@/core/surface/behaviors/resumableBehavior';
import { createFaderBehavior } from '@/core/surface/behaviors/sliderBehavior';
import { getStripButtonId, type StripButtonKind } from '@/core/protocols/dawSurface/buttonIds';
import { CLIP_LEVEL } from '@/core/protocols/hui/protocol';
import { MAX_METER_LEVEL } from '@/core/protocols/mackie/protocol';
import { MASTER_FADER_INDEX } from '../controlIndexes';
import type { FaderMark } from '../faderScale';
import type { MeterReading } from '../meters';
import { STATE_COLORS } from './buttonAppearance';
import type { DawControl, SceneContext } from './sceneContext';

export const DAW_FADER_OPTIONS = { isHorizontal: false, hasLabel: false, hasValue: false };

const MASTER_COLOR = '#C9CBD3';
/** One step of a screen reader's adjustment: about 1 dB around 0 dB. */
const FADER_STEP = 512;
const NO_MARKS: readonly FaderMark[] = [];
const NUMBER_HEIGHT = 26;
const DOT_KINDS = ['record', 'solo', 'mute'] as const;

export function createFaderControl(
  { model, settings }: SceneContext,
  index: number,
  frames: { frame: Rect; hitFrame: Rect }
): DawControl {
  const { faders, indicators } = model;
  const { unityValue } = settings;
  const { faderScale = NO_MARKS } = settings.template;
  const isMaster = index === MASTER_FADER_INDEX;
  const geometry = getFaderGeometry(frames.frame, DAW_FADER_OPTIONS);
  const getPosition = (): number => faders.getFaderValue(index) / MAX_14_BIT;
  function setValueOnce(value: number): void {
    faders.moveFader(index, value);
    faders.releaseFader(index);
  }
  const dragBehavior = createFaderBehavior(geometry, {
    getPosition,
    setPosition: (position) => faders.moveFader(index, position * MAX_14_BIT),
    onTouch: () => faders.touchFader(index),
    onDoubleTap: () => faders.moveFader(index, unityValue),
    onRelease: () => faders.releaseFader(index),
  });
  return {
    key: `fader ${index}`,
    frame: frames.frame,
    hitFrame: frames.hitFrame,
    sources: [
      ['fader', index],
      ['button', 'flip'],
      ['color', index],
    ],
    behavior: createResumableBehavior(dragBehavior, () => !faders.isFaderTouched(index)),
    getVisual: () => ({
      kind: 'fader',
      style: 'standard',
      color: isMaster ? MASTER_COLOR : indicators.getStripColor(index),
      label: '',
      valueText: '',
      position: getPosition(),
      unityPosition: unityValue / MAX_14_BIT,
      // With Flip on, a fader is not a volume.
      scale: isMaster || indicators.getLed('flip') === 'off' ? faderScale : NO_MARKS,
      isBipolar: false,
      isHorizontal: false,
      isTouched: faders.isFaderTouched(index),
    }),
    accessibility: [
      {
        label: isMaster ? 'Master fader' : `Fader ${index + 1}`,
        role: 'adjustable',
        hint: 'Double-tap for 0 dB',
        activate: () => setValueOnce(unityValue),
        adjust: (direction) => setValueOnce(faders.getFaderValue(index) + direction * FADER_STEP),
        getState: () => ({ value: { min: 0, max: MAX_14_BIT, now: faders.getFaderValue(index) } }),
      },
    ],
  };
}

export function createMeterControl(
  { model, settings, showsMeters }: SceneContext,
  index: number,
  frame: Rect
): DawControl {
  const key = `meter ${index}`;
  if (!showsMeters) {
    const visual = { kind: 'meter', level: 0, isOverloaded: false, isLocked: true } as const;
    return { key, frame, sources: [], getVisual: () => visual };
  }
  /** HUI has two sides, and its top level is the clip lamp. */
  function readMeter(): MeterReading {
    const reading = model.getMeter(index);
    if (settings.protocolId !== 'hui') return reading;
    const { level, rightLevel = 0 } = reading;
    return { level, rightLevel, isOverloaded: Math.max(level, rightLevel) === CLIP_LEVEL };
  }
  function describeMeter(): string {
    const { level, rightLevel = 0, isOverloaded } = readMeter();
    return `${Math.max(level, rightLevel)} of ${MAX_METER_LEVEL}${isOverloaded ? ', overload' : ''}`;
  }
  return {
    key,
    frame,
    sources: [['meter', index]],
    getVisual: () => ({ kind: 'meter', ...readMeter(), isLocked: false }),
    accessibility: [
      { label: `Meter ${index + 1}`, role: 'text', getState: () => ({ text: describeMeter() }) },
    ],
  };
}

export function createStripBackground(
  { model: { indicators, trackFinder } }: SceneContext,
  { index, isCompact, frame }: { index: number; isCompact: boolean; frame: Rect }
): DawControl {
  const key = `strip ${index}`;
  if (index === MASTER_FADER_INDEX) {
    return {
      key,
      frame,
      sources: [],
      getVisual: () => ({
        kind: 'strip',
        color: 'neutral',
        label: 'M',
        isLabelDimmed: false,
        isSelected: false,
        dotColors: [],
      }),
    };
  }
  const isOn = (kind: StripButtonKind): boolean =>
    indicators.getLed(getStripButtonId(kind, index)) !== 'off';
  const dotKinds = isCompact ? DOT_KINDS : [];
  const watchedKinds = ['select', ...dotKinds] as const;
  /** Undefined while it is unknown, and "" past the last track. */
  function getTrackNumber(): string | undefined {
    const offset = trackFinder.getOffset();
    if (offset === undefined) return undefined;
    return trackFinder.getState().list?.names[offset + index] === undefined
      ? ''
      : String(offset + index + 1);
  }
  const numberFrame = {
    ...frame,
    y: frame.y + frame.height - NUMBER_HEIGHT,
    height: NUMBER_HEIGHT,
  };
  return {
    key,
    frame,
    sources: [
      ['color', index],
      ['trackNumbers', 0],
      ...watchedKinds.map((kind) => ['button', getStripButtonId(kind, index)] as const),
    ],
    getVisual: () => ({
      kind: 'strip',
      color: indicators.getStripColor(index),
      label: isCompact ? '' : (getTrackNumber() ?? String(index + 1)),
      isLabelDimmed: getTrackNumber() === undefined,
      isSelected: isOn('select'),
      dotColors: dotKinds.filter(isOn).map((kind) => STATE_COLORS[kind]),
    }),
    accessibility: isCompact
      ? undefined
      : [
          {
            label: `Track number of strip ${index + 1}`,
            role: 'text',
            frame: numberFrame,
            getState: () => ({ text: getTrackNumber() ?? 'Unknown' }),
          },
        ],
  };
}
