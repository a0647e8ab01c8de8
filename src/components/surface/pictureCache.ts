import type { SkPicture } from '@shopify/react-native-skia';

import type { Rect } from '@/core/surface/geometry';
import type { SurfaceControl } from '@/core/surface/scene';

/** Enough for four full pages, at about a kilobyte each. */
const MAX_RETIRED_COUNT = 4096;

/** A control as it was drawn, in scene coordinates. */
export interface ControlRecording {
  picture: SkPicture;
  /** Contains every pixel of `picture`, glows included. */
  bounds: Rect;
  /** What `picture` was drawn from. */
  frame: Rect;
  visual: unknown;
}

interface ControlEntry<TVisual> {
  control: SurfaceControl<TVisual>;
  /** The position in the scene, back to front. */
  index: number;
  recording?: ControlRecording;
}

export interface ControlRecorder<TVisual> {
  /** May return `retired`, the last recording of this key in an earlier scene, if it still fits. */
  recordControl: (control: SurfaceControl<TVisual>, retired?: ControlRecording) => ControlRecording;
  /** Once false, the other outdated pictures stay in use until a later `update`. */
  hasTimeLeft: () => boolean;
}

export interface PictureChangeListener {
  /** A bounds argument is undefined for a control that was added or removed. */
  markChanged: (key: string, previousBounds: Rect | undefined, bounds: Rect | undefined) => void;
  markAllChanged: () => void;
}

/** One picture per control, recorded again only after it changed. */
export interface PictureCache<TVisual> {
  /** A control that the previous list also held keeps its picture. */
  setControls: (controls: readonly SurfaceControl<TVisual>[]) => void;
  /** An urgent control is recorded by the next `update`, whatever time is left. False: unknown key. */
  invalidate: (key: string, isUrgent: boolean) => boolean;
  /** Also frees the pictures of controls that have left the scene. */
  invalidateAll: () => void;
  hasOutdatedPictures: () => boolean;
  /** Records what is outdated, and returns the recordings of all controls, back to front. */
  update: (recorder: ControlRecorder<TVisual>) => readonly ControlRecording[];
}

export function createPictureCache<TVisual>(
  listener: PictureChangeListener
): PictureCache<TVisual> {
  let entries = new Map<string, ControlEntry<TVisual>>();
  let recordings: ControlRecording[] = [];
  const urgentKeys = new Set<string>();
  // Oldest first, so that a control which changes constantly cannot starve the others.
  const outdatedKeys = new Set<string>();
  // Of controls that left the scene, oldest first. They make the return to a page cheap.
  const retiredRecordings = new Map<string, ControlRecording>();

  function trimRetiredRecordings(): void {
    for (const [oldestKey, { picture }] of retiredRecordings) {
      if (retiredRecordings.size <= MAX_RETIRED_COUNT) break;
      retiredRecordings.delete(oldestKey);
      picture.dispose();
    }
  }

  function recordEntry(key: string, recorder: ControlRecorder<TVisual>): void {
    urgentKeys.delete(key);
    outdatedKeys.delete(key);
    const entry = entries.get(key);
    if (!entry) return;
    const previous = entry.recording;
    const retired = retiredRecordings.get(key);
    retiredRecordings.delete(key);
    entry.recording = recorder.recordControl(entry.control, retired);
    if (retired !== entry.recording) retired?.picture.dispose();
    recordings[entry.index] = entry.recording;
    previous?.picture.dispose();
    listener.markChanged(key, previous?.bounds, entry.recording.bounds);
  }

  return {
    setControls(controls) {
      const previousEntries = entries;
      let lastPreviousIndex = -1;
      entries = new Map();
      recordings = new Array<ControlRecording>(controls.length);
      controls.forEach((control, index) => {
        const previous = previousEntries.get(control.key);
        const recording = previous?.recording;
        entries.set(control.key, { control, index, recording });
        if (recording) recordings[index] = recording;
        if (previous?.control !== control) urgentKeys.add(control.key);
        if (!previous) return;
        previousEntries.delete(control.key);
        // Two controls have swapped their stacking order.
        if (previous.index < lastPreviousIndex) listener.markAllChanged();
        lastPreviousIndex = previous.index;
      });
      // No control was kept, so tracking each change would be wasted.
      if (lastPreviousIndex < 0) listener.markAllChanged();
      for (const [key, { recording }] of previousEntries) {
        if (!recording) continue;
        // After `invalidateAll`, an equal visual no longer means an equal picture.
        if (urgentKeys.has(key)) recording.picture.dispose();
        else retiredRecordings.set(key, recording);
        listener.markChanged(key, recording.bounds, undefined);
      }
      trimRetiredRecordings();
    },

    invalidate(key, isUrgent) {
      if (!entries.has(key)) return false;
      (isUrgent ? urgentKeys : outdatedKeys).add(key);
      return true;
    },

    invalidateAll() {
      for (const key of entries.keys()) urgentKeys.add(key);
      for (const { picture } of retiredRecordings.values()) picture.dispose();
      retiredRecordings.clear();
    },

    hasOutdatedPictures: () => outdatedKeys.size > 0,

    update(recorder) {
      for (const key of urgentKeys) recordEntry(key, recorder);
      for (const key of outdatedKeys) {
        if (!recorder.hasTimeLeft()) break;
        recordEntry(key, recorder);
      }
      return recordings;
    },
  };
}
