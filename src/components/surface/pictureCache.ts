import type { SkPicture } from '@shopify/react-native-skia';

import type { SurfaceControl } from '@/core/surface/scene';
import type { Painter } from './drawing/Painter';
import { recordPicture } from './drawing/recordPicture';

/** With groups, one change on a page of 1,000 controls costs 64 draw calls instead of 1,000. */
const GROUP_SIZE = 32;

interface PictureOwner {
  /** Undefined: the next `draw` must record it. */
  picture: SkPicture | undefined;
}

interface ControlEntry<TVisual> extends PictureOwner {
  control: SurfaceControl<TVisual>;
  group: ControlGroup<TVisual>;
}

interface ControlGroup<TVisual> extends PictureOwner {
  entries: ControlEntry<TVisual>[];
}

export interface ControlRecorder<TVisual> {
  /** Returns a picture of the control in scene coordinates. */
  recordControl: (control: SurfaceControl<TVisual>) => SkPicture;
  /** Once false, outdated pictures stay in use until a later `draw`. */
  hasTimeLeft: () => boolean;
}

/** One picture per control, recorded again only after it changed. */
export interface PictureCache<TVisual> {
  /** A control that the previous list also held keeps its picture. */
  setControls: (controls: readonly SurfaceControl<TVisual>[]) => void;
  /** An urgent control is recorded by the next `draw`, whatever time is left. False: unknown key. */
  invalidate: (key: string, isUrgent: boolean) => boolean;
  invalidateAll: () => void;
  hasOutdatedPictures: () => boolean;
  draw: (painter: Painter, recorder: ControlRecorder<TVisual>) => void;
}

function discardPicture(owner: PictureOwner): void {
  owner.picture?.dispose();
  owner.picture = undefined;
}

function movePicture(source: PictureOwner, destination: PictureOwner): void {
  destination.picture = source.picture;
  source.picture = undefined;
}

function hasSameControls<TVisual>(
  first: ControlGroup<TVisual>,
  second: ControlGroup<TVisual>
): boolean {
  return (
    first.entries.length === second.entries.length &&
    first.entries.every(({ control }, index) => control === second.entries[index]?.control)
  );
}

export function createPictureCache<TVisual>(): PictureCache<TVisual> {
  let entries = new Map<string, ControlEntry<TVisual>>();
  let groups: ControlGroup<TVisual>[] = [];
  // Oldest first, so that a control which changes constantly cannot starve the others.
  const outdatedKeys = new Set<string>();

  function discardEntry(entry: ControlEntry<TVisual>): void {
    discardPicture(entry);
    discardPicture(entry.group);
  }

  return {
    setControls(controls) {
      const previousEntries = entries;
      const previousGroups = groups;
      entries = new Map();
      groups = [];
      for (let startIndex = 0; startIndex < controls.length; startIndex += GROUP_SIZE) {
        const group: ControlGroup<TVisual> = { entries: [], picture: undefined };
        for (const control of controls.slice(startIndex, startIndex + GROUP_SIZE)) {
          const entry: ControlEntry<TVisual> = { control, group, picture: undefined };
          const previous = previousEntries.get(control.key);
          if (previous?.control === control) movePicture(previous, entry);
          entries.set(control.key, entry);
          group.entries.push(entry);
        }
        const previousGroup = previousGroups[groups.length];
        if (previousGroup && hasSameControls(previousGroup, group)) {
          movePicture(previousGroup, group);
        }
        groups.push(group);
      }
      previousEntries.forEach(discardPicture);
      previousGroups.forEach(discardPicture);
    },

    invalidate(key, isUrgent) {
      const entry = entries.get(key);
      if (!entry) return false;
      if (isUrgent) discardEntry(entry);
      else outdatedKeys.add(key);
      return true;
    },

    invalidateAll: () => entries.forEach(discardEntry),

    hasOutdatedPictures: () => outdatedKeys.size > 0,

    draw(painter, { recordControl, hasTimeLeft }) {
      for (const key of outdatedKeys) {
        outdatedKeys.delete(key);
        const entry = entries.get(key);
        if (!entry) continue;
        discardEntry(entry);
        entry.picture = recordControl(entry.control);
        if (!hasTimeLeft()) break;
      }
      for (const group of groups) {
        group.picture ??= recordPicture((canvas) => {
          for (const entry of group.entries) {
            entry.picture ??= recordControl(entry.control);
            canvas.drawPicture(entry.picture);
          }
        });
        painter.canvas.drawPicture(group.picture);
      }
    },
  };
}
