import type { ControllerDocument } from './documentSchema';
import { countModules } from './validation/moduleCount';

export interface DocumentCounts {
  pageCount: number;
  moduleCount: number;
  presetCount: number;
  customButtonCount: number;
  billboardMessageCount: number;
}

export function countContent({ pages, presets, daw, grid }: ControllerDocument): DocumentCounts {
  return {
    pageCount: pages.length,
    moduleCount: countModules(pages),
    presetCount: presets.length,
    customButtonCount: Object.keys(daw?.customButtons ?? {}).length,
    billboardMessageCount: grid?.billboardMessages.length ?? 0,
  };
}
