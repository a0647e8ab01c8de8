import { createDawDocument, createTestDaw, formatDisplayWrite } from '@tests/mackieHost';
import { getLightestColor, listLowContrasts } from '@tests/textContrast';
import { DAW_TEMPLATES } from '@/core/controllers/daw/dawTemplates';
import { CONTROL_HUES, getContrastRatio } from '@/core/common/color';
import { type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { layoutDawSurface } from '@/core/controllers/daw/layout/dawLayout';
import { INITIAL_VIEW_STATE } from '@/core/controllers/daw/layout/elements';
import { PANELS } from '@/core/controllers/daw/layout/panels';
import { layoutDisplay, layoutStrips } from '@/core/controllers/daw/layout/stripLayout';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import { STATE_COLORS } from '@/core/controllers/daw/scene/buttonAppearance';
import { createDawSceneFactory } from '@/core/controllers/daw/scene/dawScene';
import type { DawVisual } from '@/core/controllers/daw/scene/dawVisuals';
import { formatHex } from '@/core/protocols/midi/hex';
import { loadSurfaceFonts } from '@/components/surface/drawing/fonts';
import { createScenePreview } from '@/components/surface/SurfacePreview';
import { drawDawVisual } from '../drawDawVisual';

const BUTTON_SIZE = { width: 66, height: 44 };
const BUTTON_COLORS = new Set([
  ...DAW_TEMPLATES.map(({ color }) => color),
  ...Object.values(STATE_COLORS),
  ...CONTROL_HUES,
]);
const BUTTON_STATES = [
  { isLit: true },
  { isLit: true, isTouched: true },
  {},
  { isTouched: true },
  { idleColor: 'neutral', hasLockBadge: true },
  { idleColor: 'neutral', isTouched: true },
];

/** Each X-Touch color, and each corner of the RGB cube. */
const STRIP_COLOR_MESSAGES = [
  ...listConsecutive(0, 8).map((code) => formatHex([0x72, ...Array(8).fill(code)])),
  ...[0x00, 0x04, 0x40, 0x44].flatMap((redAndGreen) =>
    [0x00, 0x04].map((blue) => formatHex([0x73, ...Array(8).fill([redAndGreen, blue]).flat()]))
  ),
].map((data) => `F0 00 00 66 14 ${data} F7`);

beforeAll(loadSurfaceFonts);

function createSceneSource() {
  const { model, clock, receive } = createTestDaw();
  const settings = getDawSettings(createDawDocument('generic'));
  receive(formatDisplayWrite(0, 'Channel'.repeat(16)));
  const createScene = createDawSceneFactory({ model, settings, clock, showsMeters: false });
  return { model, receive, settings, createScene };
}

/** Measures strip 1 before and after the host lights its buttons, which also selects it. */
function listLowStripContrasts(themeId: ThemeId, colorMessage: string) {
  const { receive, settings, createScene } = createSceneSource();
  const context = { view: INITIAL_VIEW_STATE, settings, panel: PANELS.mackie };
  receive(colorMessage);
  const elements = [
    ...layoutDisplay({ x: 0, y: 0, width: 90, height: 60 }, [0]),
    ...layoutStrips({ x: 0, y: 64, width: 90, height: 330 }, [0], context),
  ];
  const preview = createScenePreview(
    createScene({ width: 90, height: 394, elements }),
    drawDawVisual
  );
  const unlitProblems = listLowContrasts(preview, themeId);
  receive(...[0x00, 0x08, 0x10, 0x18].map((note) => formatHex([0x90, note, 0x7f])));
  return [...unlitProblems, ...listLowContrasts(preview, themeId)];
}

describe.each(themeIdSchema.options)('text contrast in the %s theme', (themeId) => {
  test.each([
    ['wide', { width: 1076, height: 720 }],
    ['landscape', { width: 700, height: 296 }],
  ] as const)('of the %s layout', (arrangement, area) => {
    const { settings, createScene } = createSceneSource();
    const scene = createScene(layoutDawSurface(arrangement, area, INITIAL_VIEW_STATE, settings));
    expect(listLowContrasts(createScenePreview(scene, drawDawVisual), themeId)).toEqual([]);
  });

  test('of a button in every color and state', () => {
    const problems = [...BUTTON_COLORS].flatMap((color) =>
      BUTTON_STATES.flatMap((state) => {
        const visual: DawVisual = {
          ...{ kind: 'button', style: 'standard', icon: 'repeat', hasIndicator: false },
          ...{ label: color, color, isLit: false, isTouched: false, ...state },
        };
        const draw = (painter) => drawDawVisual(painter, visual, BUTTON_SIZE);
        return listLowContrasts({ ...BUTTON_SIZE, draw }, themeId).map(
          (problem) => `${JSON.stringify(state)} ${problem}`
        );
      })
    );
    expect(problems).toEqual([]);
  });

  test.each([
    ['assignment', 0x4b, { x: 10, y: 10, width: 20, height: 28 }],
    ['position', 0x40, { x: 250, y: 10, width: 24, height: 28 }],
  ])('of the %s digits', (_name, controlNumber, area) => {
    const { receive, createScene } = createSceneSource();
    const frame = { x: 0, y: 0, width: 284, height: 68 };
    const scene = createScene({ ...frame, elements: [{ kind: 'timecode', frame }] });
    const preview = createScenePreview(scene, drawDawVisual);
    const unlitColor = getLightestColor(preview, themeId, area);
    receive(formatHex([0xb0, controlNumber, '8'.charCodeAt(0)]));
    const litColor = getLightestColor(preview, themeId, area);
    expect(getContrastRatio(litColor, unlitColor)).toBeGreaterThanOrEqual(4.5);
  });

  test('of a strip in the colors that a host can send', () => {
    const problems = STRIP_COLOR_MESSAGES.flatMap((message) =>
      listLowStripContrasts(themeId, message).map((problem) => `${message} ${problem}`)
    );
    expect(problems).toEqual([]);
  });
});
