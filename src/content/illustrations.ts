import { getControlHue } from '@/core/common/color';
import { createControllerDocument } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import type { ControllerDocument, ThemeId } from '@/core/document/documentSchema';
import type { ControlModule, ModuleKind } from '@/core/moduleKinds/moduleSchema';
import type { Plan } from '@/core/document/plans/features';

// Small documents that are drawn by the surface engine as pictures. They are never saved.

/** x, y, width and height, in grid units. */
type Frame = [number, number, number, number];

function createControl(
  kind: ModuleKind,
  label: string,
  [x, y, w, h]: Frame,
  hueIndex: number,
  value = 0
): ControlModule {
  const fields = { label, x, y, w, h, color: getControlHue(hueIndex), defaultValues: [value] };
  return createModule(`${kind}-${x}-${y}`, kind, fields);
}

function createIllustration(
  id: string,
  themeId: ThemeId,
  [width, height]: [number, number],
  modules: ControlModule[]
): ControllerDocument {
  return createControllerDocument({
    name: id,
    type: 'modular',
    themeId,
    pages: [{ id, name: id, width, height, modules }],
    createId: () => `illustration-${id}`,
    timestamp: new Date(0).toISOString(),
  });
}

export const EMPTY_LIBRARY_ILLUSTRATION = createIllustration(
  'library',
  'default',
  [26, 19],
  [
    createControl('panel', 'My controller', [0, 0, 26, 19], 0),
    createControl('fader', 'Level', [1, 3, 6, 15], 0, 99),
    createControl('fader', 'Mod', [7, 3, 6, 15], 1, 51),
    createControl('knob', 'Cutoff', [14, 3, 11, 10], 4, 84),
    createControl('button', 'Hold', [15, 14, 9, 4], 3),
  ]
);

export const PLAN_ILLUSTRATIONS: Record<Plan, ControllerDocument> = {
  essential: createIllustration(
    'essential',
    'default',
    [28, 10],
    [
      createControl('knob', 'Cutoff', [0, 0, 9, 10], 3, 89),
      createControl('knob', 'Reso', [9, 0, 9, 10], 3, 44),
      createControl('pad', 'Kick', [19, 1, 8, 8], 3),
    ]
  ),
  daw: createIllustration(
    'daw',
    'default',
    [36, 12],
    [104, 68, 26, 112, 58, 38].map((value, index) =>
      createControl('fader', '', [index * 6, 0, 6, 12], index, value)
    )
  ),
  pro: createIllustration(
    'pro',
    'retro',
    [32, 11],
    [
      createControl('knob', 'Drive', [1, 0, 9, 11], 0, 89),
      createControl('knob', 'Tone', [10, 0, 9, 11], 0, 44),
      { ...createControl('display', 'Preset', [20, 2, 10, 7], 0, 128), max: 128 },
    ]
  ),
};

export function createThemeIllustration(themeId: ThemeId): ControllerDocument {
  return createIllustration(
    `theme-${themeId}`,
    themeId,
    [22, 15],
    [
      createControl('fader', 'Level', [1, 1, 7, 13], 0, 88),
      createControl('knob', 'Tone', [9, 2, 11, 12], 4, 84),
    ]
  );
}
