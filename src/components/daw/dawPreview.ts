import { systemClock } from '@/core/common/clock';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { encodeAscii, encodeFaderValue, encodeMackieSysex } from '@/core/protocols/mackie/encoder';
import { layoutDawSurface } from '@/core/controllers/daw/layout/dawLayout';
import { INITIAL_VIEW_STATE } from '@/core/controllers/daw/layout/elements';
import { createDawModel } from '@/core/controllers/daw/dawModel';
import {
  CELL_LENGTH,
  FADER_COUNT,
  getModelId,
  listConsecutive,
  STRIP_COUNT,
  SYSEX_COMMANDS,
} from '@/core/protocols/mackie/protocol';
import { createDawSceneFactory } from '@/core/controllers/daw/scene/dawScene';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createScenePreview, type SurfacePreview } from '@/components/surface/SurfacePreview';
import { drawDawVisual } from './drawDawVisual';

const PREVIEW_SIZE = { width: 1156, height: 748 };

/** The tablet layout at rest: every fader at 0 dB and a track name on each strip's display. */
export function createDawPreview(document: ControllerDocument): SurfacePreview {
  const clock = systemClock;
  const output = createMessageOutput(clock, () => undefined);
  const model = createDawModel(
    document,
    createModelContext(clock, () => output)
  );
  const settings = getDawSettings(document);

  for (let index = 0; index < FADER_COUNT; index++) {
    model.receiveMidi(encodeFaderValue(index, settings.unityValue));
  }
  const modelId = getModelId(settings.model, settings.isExtender);
  const trackNames = listConsecutive(1, STRIP_COUNT).map((number) =>
    `Track ${number}`.padEnd(CELL_LENGTH)
  );
  const displayData = [0, ...encodeAscii(trackNames.join(''))];
  model.receiveMidi(encodeMackieSysex(modelId, SYSEX_COMMANDS.displayText, displayData));

  const createScene = createDawSceneFactory({ model, settings, clock });
  const layout = layoutDawSurface('wide', PREVIEW_SIZE, INITIAL_VIEW_STATE, settings);
  return createScenePreview(createScene(layout), drawDawVisual);
}
