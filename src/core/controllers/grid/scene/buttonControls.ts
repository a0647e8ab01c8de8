import type { GridModelState } from '../gridState';
import { isFlashPhase, isLedLit } from '../leds';
import type { Led } from '@/core/protocols/launchpad/lightingCommand';
import { getActiveModeButton, getVisibleLed } from '../lighting';
import { getLocalButton } from '../localButtons';
import { GRID_SIZE, LOGO_LED, SIDE_BUTTONS } from '@/core/protocols/launchpad/protocol';
import { listRotatedSideButtons, listRotatedTopButtons } from '../rotation';
import type { Rect, Size } from '@/core/surface/geometry';
import type { ButtonVisual } from '@/core/surface/visuals';
import { CONTROL_HUES } from '@/core/common/color';
import {
  createHeldPress,
  getLedColor,
  getLedKey,
  getTextPixelVisual,
  type GridControl,
  type GridControlContext,
  isTextShown,
  TEMPO_KEY,
} from './sceneContext';
import type { GridButtonVisual, HostLampVisual } from './gridVisuals';

type ButtonFace = Pick<ButtonVisual, 'label' | 'icon'>;

interface ButtonSpec {
  buttonId: number;
  frame: Rect;
  name: string;
  getFace: () => ButtonFace;
}

const [DEFAULT_BUTTON_COLOR] = CONTROL_HUES;

/** In screen order. */
const TOP_BUTTON_FACES: readonly (ButtonFace & { name: string })[] = [
  { name: 'Up', label: '', icon: 'menu-up' },
  { name: 'Down', label: '', icon: 'menu-down' },
  { name: 'Left', label: '', icon: 'menu-left' },
  { name: 'Right', label: '', icon: 'menu-right' },
  { name: 'Session button', label: 'Session' },
  { name: 'Note button', label: 'Note' },
  { name: 'Custom button', label: 'Custom' },
  { name: 'Capture MIDI', label: 'Capture', icon: 'circle-outline' },
];

/** In the order of SIDE_BUTTONS. */
const MIXER_FUNCTIONS = [
  'Volume',
  'Pan',
  'Send A',
  'Send B',
  'Stop Clip',
  'Mute',
  'Solo',
  'Record Arm',
];

const SHORT_NAMES: Record<string, string> = {
  Volume: 'Vol',
  'Send A': 'Snd A',
  'Send B': 'Snd B',
  'Stop Clip': 'Stop',
  'Record Arm': 'Arm',
};
const MIN_FULL_NAME_WIDTH = 70;
const BEATS_PER_BAR = 4;
const NO_CLOCK_TEXT = 'Turn on Sync to follow the tempo';

function getSideFace(
  state: GridModelState,
  buttonId: number,
  sceneNumber: number,
  { width }: Size
): ButtonFace {
  const localButton = getLocalButton(state, buttonId);
  if (localButton) return { label: localButton.label };
  if (!state.isMixer) return { label: `▶ ${sceneNumber}` };
  const fullName = MIXER_FUNCTIONS[SIDE_BUTTONS.indexOf(buttonId)] ?? '';
  return { label: (width < MIN_FULL_NAME_WIDTH && SHORT_NAMES[fullName]) || fullName };
}

function createButtonControl(context: GridControlContext, spec: ButtonSpec): GridControl {
  const { model, isMotionReduced } = context;
  const { state } = model;
  const { buttonId, frame, name, getFace } = spec;
  const key = getLedKey(buttonId);
  const press = createHeldPress(context, key, () => model.pressButton(buttonId));
  const getLed = (): Led => getVisibleLed(state, buttonId);
  const isFlashing = (): boolean => !isMotionReduced && getLed().flashRgb !== undefined;
  const isSelected = (): boolean =>
    getActiveModeButton(state) === buttonId || getLocalButton(state, buttonId)?.isSelected === true;

  function getVisual(timeMs: number): GridButtonVisual {
    const { rgb, flashRgb = rgb } = getLed();
    const showsFlash = !isFlashing() || isFlashPhase(model.beatClock.getBeatPosition(timeMs));
    const ledRgb = showsFlash ? flashRgb : rgb;
    const ledColor = ledRgb === 0 ? undefined : getLedColor(model, ledRgb);
    const localButton = getLocalButton(state, buttonId);
    const isLit = isSelected();
    return {
      kind: 'gridButton',
      outlineColor: isLit ? undefined : ledColor,
      isDimmed: localButton !== undefined && !localButton.applyAction,
      button: {
        ...getFace(),
        kind: 'button',
        style: 'standard',
        color: ledColor ?? DEFAULT_BUTTON_COLOR,
        idleColor: 'neutral',
        hasIndicator: false,
        isLit,
        isTouched: press.isTouched(),
      },
    };
  }

  return {
    key,
    frame,
    getVisual,
    behavior: press.behavior,
    isAnimating: isFlashing,
    accessibility: [
      {
        label: name,
        role: 'switch',
        activate: press.activate,
        getState: () => ({
          isChecked: isSelected() || isLedLit(getLed()),
          text: getLocalButton(state, buttonId)?.label ?? (state.isMixer ? getFace().label : ''),
        }),
      },
    ],
  };
}

function createTopButtons(context: GridControlContext): GridControl[] {
  const { state } = context.model;
  const buttonIds = listRotatedTopButtons(context.rotation);
  return context.layout.topButtons.flatMap((frame, index) => {
    const buttonId = buttonIds[index];
    const face = TOP_BUTTON_FACES[index];
    if (!frame || buttonId === undefined || !face) return [];
    const getFace = (): ButtonFace => {
      const label = getLocalButton(state, buttonId)?.label;
      return label ? { label } : { icon: face.icon, label: face.label };
    };
    return createButtonControl(context, { buttonId, frame, name: face.name, getFace });
  });
}

function createSideButtons(context: GridControlContext): GridControl[] {
  const { model, layout } = context;
  const buttonIds = listRotatedSideButtons(context.rotation);
  return layout.sideButtons.map((frame, index) => {
    const buttonId = buttonIds[index] ?? 0;
    const getFace = (): ButtonFace => getSideFace(model.state, buttonId, index + 1, frame);
    const name = `Scene ${index + 1}`;
    const control = createButtonControl(context, { buttonId, frame, name, getFace });
    return {
      ...control,
      getVisual: (timeMs) =>
        layout.hasSideColumn && isTextShown(model)
          ? getTextPixelVisual(model, GRID_SIZE - 1 - index, GRID_SIZE)
          : control.getVisual(timeMs),
    };
  });
}

/** Takes the position of the hardware's logo, and shows its LED. */
function createHostLamp({ model }: GridControlContext, frame: Rect): GridControl {
  const { state } = model;
  function getVisual(): HostLampVisual {
    if (state.isInterrupted && state.hasMissedMessages) return { kind: 'hostLamp', status: 'lost' };
    if (!state.hasHost) return { kind: 'hostLamp', status: 'waiting' };
    const { rgb } = getVisibleLed(state, LOGO_LED);
    const ledColor = rgb === 0 ? undefined : getLedColor(model, rgb);
    return { kind: 'hostLamp', status: 'connected', ledColor };
  }
  return { key: getLedKey(LOGO_LED), frame, getVisual };
}

function createTempoDisplay({ model }: GridControlContext, frame: Rect): GridControl {
  const { getTempo, getBeatPosition } = model.beatClock;
  return {
    key: TEMPO_KEY,
    frame,
    getVisual(timeMs) {
      const tempo = getTempo();
      const beatIndex = tempo && Math.floor(getBeatPosition(timeMs)) % BEATS_PER_BAR;
      const detail = tempo === undefined ? 'Sync is off' : undefined;
      return { kind: 'tempo', tempo, detail, beatIndex, beatsPerBar: BEATS_PER_BAR };
    },
    accessibility: [
      {
        label: 'Tempo',
        role: 'text',
        getState() {
          // The measured tempo jitters, and a screen reader would repeat every change.
          const tempo = getTempo();
          return { text: tempo === undefined ? NO_CLOCK_TEXT : `${Math.round(tempo)} BPM` };
        },
      },
    ],
  };
}

export function createButtonControls(context: GridControlContext): GridControl[] {
  const { logo, tempo } = context.layout;
  return [
    ...createTopButtons(context),
    ...createSideButtons(context),
    ...(tempo ? [createTempoDisplay(context, tempo)] : []),
    ...(logo ? [createHostLamp(context, logo)] : []),
  ];
}
