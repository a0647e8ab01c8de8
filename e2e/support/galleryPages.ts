import { getControlHue } from '@/core/common/color';
import { createPage } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import {
  type ControlModule,
  type ModuleKind,
  textureSchema,
} from '@/core/moduleKinds/moduleSchema';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';

export const GALLERY_IMAGE_URI = 'images/gallery.png';

const LONG_LABEL = 'Oscillator 2 pulse width modulation depth';

type Cell = [x: number, y: number, w: number, h: number];

function createGalleryPage(name: string, addModules: (add: typeof addModule) => void) {
  const page = createPage(name, name);
  function addModule(kind: ModuleKind, [x, y, w, h]: Cell, fields: Partial<ControlModule> = {}) {
    const id = `${name}-${page.modules.length}`;
    page.modules.push(createModule(id, kind, { x, y, w, h, ...fields }));
  }
  addModules(addModule);
  return page;
}

function createKeyswitchBank(labels: string[]): ControlModule['keyswitch'] {
  const entries = labels.map((label, index) => ({ id: `entry-${index}`, label, events: [] }));
  return { mode: 'tap', entries };
}

const createModulesPage = () =>
  createGalleryPage('Modules', (add) => {
    for (let index = 0; index < 3; index++) {
      const x = index * 32;
      const color = getControlHue([0, 4, 7][index]!);
      const [fader, knob, button] = (['fader', 'knob', 'button'] as const).map((kind) => ({
        style: getModuleDefinition(kind).styles[index]!,
        color,
      }));
      add('panel', [x, 0, 32, 30], {
        label: `Style ${index + 1}`,
        caption: 'Low-pass 24 dB',
        color,
      });
      add('fader', [x + 1, 3, 6, 20], { ...fader, label: 'Level', defaultValues: [96] });
      add('fader', [x + 7, 3, 6, 20], {
        ...fader,
        label: 'Bend',
        isBipolar: true,
        defaultValues: [30],
      });
      add('knob', [x + 13, 3, 9, 10], { ...knob, label: 'Cutoff', defaultValues: [91] });
      add('knob', [x + 22, 3, 9, 10], {
        ...knob,
        label: 'Pan',
        isBipolar: true,
        defaultValues: [34],
      });
      add('knob', [x + 13, 13, 8, 10], {
        ...knob,
        label: 'Browse',
        isEndless: true,
        defaultValues: [20],
      });
      add('button', [x + 21, 13, 10, 5], {
        ...button,
        label: 'Arp',
        buttonMode: 'toggle',
        defaultValues: [127],
      });
      add('button', [x + 21, 18, 10, 5], { ...button, label: 'Hold', buttonMode: 'toggle' });
      add('fader', [x + 1, 23, 23, 6], {
        ...fader,
        label: 'Mix',
        isHorizontal: true,
        defaultValues: [70],
      });
      add('button', [x + 25, 23, 6, 6], { ...button, label: 'Tap' });
    }
    add('xy', [0, 30, 20, 19], {
      color: getControlHue(6),
      axisLabels: ['Delay', 'Reverb'],
      defaultValues: [86, 84],
    });
    add('envelope', [20, 30, 26, 19], { color: getControlHue(4) });
    add('keyswitch', [46, 30, 20, 14], {
      color: getControlHue(5),
      defaultValues: [2],
      keyswitch: createKeyswitchBank(['Legato', 'Pluck', 'Swell', 'Stab', 'Tremolo', 'Drone']),
    });
    add('stepper', [46, 44, 20, 5], {
      label: 'Voices',
      color: getControlHue(1),
      defaultValues: [6],
    });
    add('display', [66, 30, 30, 7], {
      label: 'Tempo',
      defaultValues: [60],
      displayRange: { min: 40, max: 218, unit: 'BPM' },
    });
    ['Kick', 'Snare', 'Hat'].forEach((label, index) =>
      add('pad', [66 + index * 10, 37, 10, 12], { label, color: getControlHue(7) })
    );
    add('keyboard', [0, 49, 96, 13]);
  });

const createBackgroundsPage = () =>
  createGalleryPage('Backgrounds', (add) => {
    const backgrounds: Partial<ControlModule>[] = [
      ...textureSchema.options.map((texture) => ({ label: texture, texture })),
      { label: 'Tinted', texture: 'carbon', effect: { blur: 0, tint: 30 } },
      { label: 'Blurred', texture: 'perforated', effect: { blur: 20, tint: 0 } },
      { label: 'Plain' },
      { label: 'Image', imageUri: GALLERY_IMAGE_URI },
      { label: 'Blurred image', imageUri: GALLERY_IMAGE_URI, effect: { blur: 16, tint: 0 } },
      { label: 'Tinted image', imageUri: GALLERY_IMAGE_URI, effect: { blur: 4, tint: 70 } },
      { label: 'Missing image', imageUri: 'images/missing.png' },
    ];
    backgrounds.forEach((fields, index) => {
      const [x, y] = [(index % 4) * 24, Math.floor(index / 4) * 20 + 1];
      const color = getControlHue(index);
      add('panel', [x, y, 24, 20], { ...fields, color });
      add('knob', [x + 7, y + 5, 10, 11], { label: 'Drive', color, defaultValues: [80] });
    });
  });

const createExtremesPage = () =>
  createGalleryPage('Extremes', (add) => {
    const kinds = [
      'fader',
      'knob',
      'button',
      'pad',
      'xy',
      'envelope',
      'stepper',
      'display',
      'keyboard',
      'panel',
    ] as const;
    kinds.forEach((kind, index) => {
      const fields = { label: LONG_LABEL, color: getControlHue(index) };
      add(kind, [index * 9, 0, 1, 1], fields);
      add(kind, [index * 9 + 2, 0, 3, 3], fields);
      add(kind, [index * 9, 3, 9, 3], fields);
      add(kind, [index * 9, 6, 9, 8], fields);
    });
    add('knob', [0, 15, 36, 40], { label: LONG_LABEL, defaultValues: [100] });
    add('fader', [36, 15, 14, 46], {
      label: 'Five steps',
      steps: 5,
      color: '#101060',
      defaultValues: [64],
    });
    add('keyswitch', [50, 15, 28, 22], {
      color: getControlHue(3),
      keyswitch: createKeyswitchBank(
        Array.from({ length: 512 }, (_, index) => `Articulation ${index + 1}`)
      ),
    });
    add('stepper', [78, 15, 6, 22], { label: 'Bank' });
    add('keyswitch', [84, 15, 12, 22]);
    add('display', [50, 37, 46, 14], { label: 'Фильтр · Φίλτρο', defaultValues: [127] });
    add('button', [50, 51, 46, 10], { label: LONG_LABEL });
  });

/** Every module kind in every style, every background, and the smallest and largest frames. */
export function createGalleryPages(): ControllerPage[] {
  return [createModulesPage(), createBackgroundsPage(), createExtremesPage()];
}
