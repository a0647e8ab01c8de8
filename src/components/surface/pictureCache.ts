import type { SkPicture } from '@shopify/react-native-skia';

import { insetRect } from '../../core/surface/geometry';
import type { SurfaceControl } from '../../core/surface/scene';
import { type DrawVisual, Painter } from './drawing/Painter';
import { recordPicture } from './drawing/recordPicture';

/** With groups, one change on a page of 1,000 controls costs 64 draw calls instead of 1,000. */
const GROUP_SIZE = 32;
/** How far a control's glow may reach beyond its frame. */
const GLOW_MARGIN = 32;

interface ControlEntry<TVisual> {
  control: SurfaceControl<TVisual>;
  group: ControlGroup<TVisual>;
  /** Undefined: it must be recorded. */
  picture: SkPicture | undefined;
}

interface ControlGroup<TVisual> {
  entries: ControlEntry<TVisual>[];
  picture: SkPicture | undefined;
}

/** One picture per control, recorded again only after `invalidate`. */
export interface PictureCache<TVisual> {
  /** A control that the previous list also held keeps its picture. */
  setControls: (controls: readonly SurfaceControl<TVisual>[]) => void;
  /** Returns false for an unknown key. */
  invalidate: (key: string) => boolean;
  invalidateAll: () => void;
  /** Draws every control. Returns the keys of those that were recorded and are animating. */
  draw: (painter: Painter, drawVisual: DrawVisual<TVisual>, timeMs: number) => readonly string[];
}

function discardPicture(owner: { picture: SkPicture | undefined }): void {
  owner.picture?.dispose();
  owner.picture = undefined;
}

export function createPictureCache<TVisual>(): PictureCache<TVisual> {
  let entries = new Map<string, ControlEntry<TVisual>>();
  let groups: ControlGroup<TVisual>[] = [];

  return {
    setControls(controls) {
      const previousEntries = entries;
      groups.forEach(discardPicture);
      entries = new Map();
      groups = [];
      for (let startIndex = 0; startIndex < controls.length; startIndex += GROUP_SIZE) {
        const group: ControlGroup<TVisual> = { entries: [], picture: undefined };
        groups.push(group);
        for (const control of controls.slice(startIndex, startIndex + GROUP_SIZE)) {
          const previous = previousEntries.get(control.key);
          const isKept = previous?.control === control;
          if (isKept) previousEntries.delete(control.key);
          const entry = { control, group, picture: isKept ? previous.picture : undefined };
          entries.set(control.key, entry);
          group.entries.push(entry);
        }
      }
      previousEntries.forEach(discardPicture);
    },

    invalidate(key) {
      const entry = entries.get(key);
      if (!entry) return false;
      discardPicture(entry);
      discardPicture(entry.group);
      return true;
    },

    invalidateAll() {
      entries.forEach(discardPicture);
      groups.forEach(discardPicture);
    },

    draw(painter, drawVisual, timeMs) {
      const animatingKeys: string[] = [];
      function recordControl(control: SurfaceControl<TVisual>): SkPicture {
        const { frame } = control;
        const picture = recordPicture(
          (canvas) => {
            canvas.translate(frame.x, frame.y);
            drawVisual(new Painter(canvas, painter.context), control.getVisual(timeMs), frame);
          },
          insetRect(frame, -GLOW_MARGIN)
        );
        if (control.isAnimating?.(timeMs)) animatingKeys.push(control.key);
        return picture;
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
      return animatingKeys;
    },
  };
}
