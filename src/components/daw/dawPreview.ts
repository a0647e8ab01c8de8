import { systemClock } from '@/core/common/clock';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createDawModel, type DawModel } from '@/core/controllers/daw/dawModel';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { layoutDawSurface } from '@/core/controllers/daw/layout/dawLayout';
import { INITIAL_VIEW_STATE } from '@/core/controllers/daw/layout/elements';
import { createDawSceneFactory } from '@/core/controllers/daw/scene/dawScene';
import { MAX_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import { CELL_LENGTH } from '@/core/protocols/mackie/protocol';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createScenePreview, type SurfacePreview } from '@/components/surface/SurfacePreview';
import { drawDawVisual } from './drawDawVisual';

const PREVIEW_SIZE = { width: 1156, height: 748 };

/** The tablet layout at rest: every fader at 0 dB and a track name on each strip's display. */
export function createDawPreview(document: ControllerDocument): SurfacePreview {
  const clock = systemClock;
  const output = createMessageOutput(clock, () => undefined);
  const emptyModel = createDawModel(
    document,
    createModelContext(clock, () => output)
  );
  const settings = getDawSettings(document);
  const hasSixteenStrips = settings.stripCount === MAX_STRIP_COUNT;
  const namePrefix = settings.protocolId === 'hui' || hasSixteenStrips ? 'Tr' : 'Track ';
  const model: DawModel = {
    ...emptyModel,
    faders: { ...emptyModel.faders, getFaderValue: () => settings.unityValue },
    indicators: {
      ...emptyModel.indicators,
      getDisplayRows: (stripIndex) => [
        `${namePrefix}${stripIndex + 1}`.padEnd(CELL_LENGTH),
        ' '.repeat(CELL_LENGTH),
      ],
    },
  };
  const createScene = createDawSceneFactory({ model, settings, clock });
  const layout = layoutDawSurface(
    hasSixteenStrips ? 'sixteen' : 'wide',
    PREVIEW_SIZE,
    INITIAL_VIEW_STATE,
    settings
  );
  return createScenePreview(createScene(layout), drawDawVisual);
}
