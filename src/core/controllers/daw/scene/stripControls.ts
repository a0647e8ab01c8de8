import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import { getFaderGeometry } from '@/core/surface/faderGeometry';
import type { Rect } from '@/core/surface/geometry';
import { createResumableBehavior } from '@/core/surface/resumableBehavior';
import { createFaderBehavior } from '@/core/surface/sliderBehavior';
import { MASTER_FADER_INDEX, MAX_METER_LEVEL, STRIP_NOTES } from '@/core/protocols/mackie/protocol';
import { STATE_COLORS } from './buttonAppearance';
import type { DawControl, SceneContext } from './sceneContext';

export const DAW_FADER_OPTIONS = { isHorizontal: false, hasLabel: false, hasValue: false };

const MASTER_COLOR = '#C9CBD3';
/** One step of a screen reader's adjustment: about 1 dB around 0 dB. */
const FADER_STEP = 512;
const DOT_KINDS = ['record', 'solo', 'mute'] as const;

export function createFaderControl(
  { model, settings }: SceneContext,
  index: number,
  frames: { frame: Rect; hitFrame: Rect }
): DawControl {
  const { faders, indicators } = model;
  const { unityValue } = settings;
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
  { model, showsMeters }: SceneContext,
  index: number,
  frame: Rect
): DawControl {
  const key = `meter ${index}`;
  if (!showsMeters) {
    const visual = { kind: 'meter', level: 0, isOverloaded: false, isLocked: true } as const;
    return { key, frame, sources: [], getVisual: () => visual };
  }
  function describeMeter(): string {
    const { level, isOverloaded } = model.getMeter(index);
    return `${level} of ${MAX_METER_LEVEL}${isOverloaded ? ', overload' : ''}`;
  }
  return {
    key,
    frame,
    sources: [['meter', index]],
    getVisual: () => ({ kind: 'meter', ...model.getMeter(index), isLocked: false }),
    accessibility: [
      { label: `Meter ${index + 1}`, role: 'text', getState: () => ({ text: describeMeter() }) },
    ],
  };
}

export function createDisplayControl(
  { model: { indicators } }: SceneContext,
  index: number,
  frame: Rect
): DawControl {
  const getText = (): string =>
    indicators.getDisplayRows(index).join(' ').replace(/ +/g, ' ').trim();
  return {
    key: `display ${index}`,
    frame,
    sources: [
      ['display', index],
      ['color', index],
    ],
    getVisual: () => ({
      kind: 'displayCell',
      color: indicators.getStripColor(index),
      rows: indicators.getDisplayRows(index),
    }),
    accessibility: [
      { label: `Display ${index + 1}`, role: 'text', getState: () => ({ text: getText() }) },
    ],
  };
}

export function createStripBackground(
  { model: { indicators } }: SceneContext,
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
        isSelected: false,
        dotColors: [],
      }),
    };
  }
  const isOn = (baseNote: number): boolean => indicators.getLed(baseNote + index) !== 'off';
  const dotKinds = isCompact ? DOT_KINDS : [];
  const watchedNotes = [STRIP_NOTES.select, ...dotKinds.map((kind) => STRIP_NOTES[kind])];
  return {
    key,
    frame,
    sources: [['color', index], ...watchedNotes.map((note) => ['button', note + index] as const)],
    getVisual: () => ({
      kind: 'strip',
      color: indicators.getStripColor(index),
      label: isCompact ? '' : String(index + 1),
      isSelected: isOn(STRIP_NOTES.select),
      dotColors: dotKinds
        .filter((kind) => isOn(STRIP_NOTES[kind]))
        .map((kind) => STATE_COLORS[kind]),
    }),
  };
}
