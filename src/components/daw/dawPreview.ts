import { systemClock } from '../../core/common/clock';
import type { ControllerDocument } from '../../core/controller/documentSchema';
import { getDawSettings } from '../../core/mackie/dawSettings';
import { encodeAscii, encodeFaderValue, encodeMackieSysex } from '../../core/mackie/encoder';
import { layoutDawSurface } from '../../core/mackie/layout/dawLayout';
import { INITIAL_VIEW_STATE } from '../../core/mackie/layout/elements';
import { createMackieDevice } from '../../core/mackie/mackieDevice';
import {
  CELL_LENGTH,
  FADER_COUNT,
  getModelId,
  listConsecutive,
  STRIP_COUNT,
  SYSEX_COMMANDS,
} from '../../core/mackie/protocol';
import { createDawSceneFactory } from '../../core/mackie/scene/dawScene';
import { createMessageOutput } from '../../core/midi/createMessageOutput';
import { createScenePreview, type SurfacePreview } from '../surface/SurfacePreview';
import { drawDawVisual } from './drawDawVisual';

const PREVIEW_SIZE = { width: 1156, height: 748 };

/** The tablet layout at rest: every fader at 0 dB and a track name on each strip's display. */
export function createDawPreview(document: ControllerDocument): SurfacePreview {
  const clock = systemClock;
  const output = createMessageOutput(clock, () => undefined);
  const device = createMackieDevice(document, { clock, midi: output, osc: output, notes: output });
  const settings = getDawSettings(document);

  for (let index = 0; index < FADER_COUNT; index++) {
    device.receiveMidi(encodeFaderValue(index, settings.unityValue));
  }
  const modelId = getModelId(settings.model, settings.isExtender);
  const trackNames = listConsecutive(1, STRIP_COUNT).map((number) =>
    `Track ${number}`.padEnd(CELL_LENGTH)
  );
  const displayData = [0, ...encodeAscii(trackNames.join(''))];
  device.receiveMidi(encodeMackieSysex(modelId, SYSEX_COMMANDS.displayText, displayData));

  const createScene = createDawSceneFactory({ device, settings, clock });
  const layout = layoutDawSurface('wide', PREVIEW_SIZE, INITIAL_VIEW_STATE, settings);
  return createScenePreview(createScene(layout), drawDawVisual);
}
