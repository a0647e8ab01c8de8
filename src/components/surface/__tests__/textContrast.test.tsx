import { listLowContrasts } from '@tests/textContrast';
import { CONTROL_HUES } from '@/core/common/color';
import { createModule } from '@/core/document/layout/createModule';
import { type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import {
  type ControlModule,
  type ModuleKind,
  moduleKindSchema,
  textureSchema,
} from '@/core/moduleKinds/moduleSchema';
import type { ControlVisual } from '@/core/surface/visuals';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { createRestingVisual } from '@/core/moduleKinds/moduleVisual';
import { drawControlVisual } from '../drawing/drawControlVisual';
import { loadSurfaceFonts } from '../drawing/fonts';
import { createScenePreview } from '../SurfacePreview';

const FRAME = { x: 0, y: 0, width: 220, height: 130 };
/** The default hue, and custom colors at the extremes of lightness and saturation. */
const TESTED_COLORS = [CONTROL_HUES[0], '#000000', '#0000FF', '#FF0000', '#FFFFFF'];
const ACTIVE_FIELDS = {
  isLit: true,
  intensity: 1,
  selectedIndex: 0,
  pressedDirection: 1,
  notice: undefined,
  isUnknown: false,
  missingCount: 0,
  activeNotes: new Set([48, 60]),
};
const STATES = {
  resting: {},
  touched: { isTouched: true, intensity: 0.05 },
  active: ACTIVE_FIELDS,
  activeTouched: { ...ACTIVE_FIELDS, isTouched: true, intensity: 0.5 },
};

beforeAll(loadSurfaceFonts);

function createVisual(kind: ModuleKind, fields: Partial<ControlModule>) {
  const module = createModule('module', kind, { label: 'Label', caption: 'Detail', ...fields });
  return createRestingVisual(module, 'C3');
}

/** Draws `visuals` on top of each other. */
function listProblems(name: string, themeId: ThemeId, visuals: ControlVisual[]) {
  const controls = visuals.map((visual) => ({ frame: FRAME, getVisual: () => visual }));
  const preview = createScenePreview({ ...FRAME, controls }, drawControlVisual);
  return listLowContrasts(preview, themeId).map((problem) => `${name}, ${problem}`);
}

describe.each(themeIdSchema.options)('the %s theme', (themeId) => {
  test.each(moduleKindSchema.options)('the text of a %s has enough contrast', (kind) => {
    const problems = TESTED_COLORS.flatMap((color) =>
      getModuleDefinition(kind).styles.flatMap((style) =>
        Object.entries(STATES).flatMap(([stateName, fields]) => {
          const visual = { ...createVisual(kind, { color, style }), ...fields } as ControlVisual;
          return listProblems(`${color} ${style} ${stateName}`, themeId, [visual]);
        })
      )
    );
    expect(problems).toEqual([]);
  });

  test.each([undefined, ...textureSchema.options])(
    'captions have enough contrast on a panel with the texture %s',
    (texture) => {
      const problems = TESTED_COLORS.flatMap((color) =>
        listProblems(color, themeId, [
          createVisual('panel', { color, texture }),
          createVisual('fader', { color }),
        ])
      );
      expect(problems).toEqual([]);
    }
  );
});
