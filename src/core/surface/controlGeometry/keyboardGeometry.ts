import { clamp } from '@/core/common/math';
import { isMidiNoteInScale, type ScaleLock } from '@/core/common/scales';
import { containsPoint, type Point, type Rect, type Size } from '../geometry';
import { getTouchVelocity } from '../behaviors/pressBehavior';

const OCTAVE_BUTTON_WIDTH = 44;
const OCTAVE_BUTTON_GAP = 6;
const BLACK_KEY_WIDTH = 0.62;
const BLACK_KEY_HEIGHT = 0.6;
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];

export interface KeyArea {
  /** Semitones above the keyboard's first note, so an octave shift keeps the geometry. */
  index: number;
  frame: Rect;
}

export interface KeyboardGeometry {
  whiteKeys: KeyArea[];
  blackKeys: KeyArea[];
  octaveButtons?: { up: Rect; down: Rect };
}

export interface KeyboardOptions {
  firstNote: number;
  keyCount: number;
  hasOctaveButtons: boolean;
  /** Present: only the notes of the scale have keys, and all of them are white. */
  scale?: ScaleLock;
}

export function getKeyboardGeometry(
  { width, height }: Size,
  { firstNote, keyCount, hasOctaveButtons, scale }: KeyboardOptions
): KeyboardGeometry {
  const isBlack = (index: number): boolean =>
    !scale && BLACK_PITCH_CLASSES.includes((firstNote + index) % 12);
  const indexes = Array.from({ length: keyCount }, (_, index) => index).filter(
    (index) => !scale || isMidiNoteInScale(firstNote + index, scale)
  );
  // A black key at either end overhangs its only white neighbor, in white key widths.
  const getOverhang = (index: number): number => (isBlack(index) ? BLACK_KEY_WIDTH / 2 : 0);
  const whiteKeyCount = indexes.filter((index) => !isBlack(index)).length;
  const buttonWidth = hasOctaveButtons ? Math.min(OCTAVE_BUTTON_WIDTH, width / 6) : 0;
  const left = hasOctaveButtons ? buttonWidth * (1 + OCTAVE_BUTTON_GAP / OCTAVE_BUTTON_WIDTH) : 0;
  const keyWidth = (width - left) / (whiteKeyCount + getOverhang(0) + getOverhang(keyCount - 1));
  const blackWidth = keyWidth * BLACK_KEY_WIDTH;

  const whiteKeys: KeyArea[] = [];
  const blackKeys: KeyArea[] = [];
  for (const index of indexes) {
    const x = left + (getOverhang(0) + whiteKeys.length) * keyWidth;
    if (isBlack(index)) {
      const size = { width: blackWidth, height: height * BLACK_KEY_HEIGHT };
      blackKeys.push({ index, frame: { x: x - blackWidth / 2, y: 0, ...size } });
    } else {
      whiteKeys.push({ index, frame: { x, y: 0, width: keyWidth, height } });
    }
  }

  const up = { x: 0, y: 0, width: buttonWidth, height: (height - OCTAVE_BUTTON_GAP) / 2 };
  const down = { ...up, y: height - up.height };
  return { whiteKeys, blackKeys, octaveButtons: hasOctaveButtons ? { up, down } : undefined };
}

/** Above and below the keyboard the nearest key counts, so a glide survives an inexact finger. */
export function findPianoKey(geometry: KeyboardGeometry, { x, y }: Point): KeyArea | undefined {
  const height = geometry.whiteKeys[0]?.frame.height ?? 0;
  const point = { x, y: clamp(y, 0, height - 1) };
  const isHit = (key: KeyArea): boolean => containsPoint(key.frame, point);
  return geometry.blackKeys.find(isHit) ?? geometry.whiteKeys.find(isHit);
}

export function findOctaveDirection(
  { octaveButtons }: KeyboardGeometry,
  { x, y }: Point
): 1 | -1 | undefined {
  if (!octaveButtons || x > octaveButtons.up.width) return undefined;
  return y < octaveButtons.down.y - OCTAVE_BUTTON_GAP / 2 ? 1 : -1;
}

/** In 0..1, rising toward the key's front edge. */
export function getKeyVelocity({ frame }: KeyArea, point: Point): number {
  return getTouchVelocity(point.y / frame.height);
}
