import type { ButtonVisual } from '@/core/surface/visuals';
import { getButtonName, STRIP_BUTTON_LABELS } from '../buttonMap';
import type { DawModel } from '../dawModel';
import { type ButtonId, findStripButton } from '@/core/protocols/dawSurface/buttonIds';
import type { LedState } from '@/core/protocols/dawSurface/UnitProtocol';
import { PANELS } from '../layout/panels';
import type { SceneContext } from './sceneContext';

export const STATE_COLORS = {
  record: '#FF4D4F',
  solo: '#FFD43B',
  mute: '#38C8F2',
  select: '#F5F5F6',
} as const;

export type ButtonAppearance = Pick<ButtonVisual, 'label' | 'icon' | 'color' | 'idleColor'>;

/** The other colors of a two-color LED. */
const LED_COLORS: Partial<Record<LedState, string>> = { green: '#3DDC84', orange: '#FF9F45' };
const STRIP_BUTTON_COLORS = {
  ...STATE_COLORS,
  vpot: STATE_COLORS.select,
  auto: STATE_COLORS.record,
  insert: STATE_COLORS.select,
};

const COLORS_BY_NAME: Record<string, string | undefined> = {
  Play: '#3DDC84',
  Stop: '#94949C',
  Record: STATE_COLORS.record,
  Solo: STATE_COLORS.solo,
  'Clear Solo': STATE_COLORS.solo,
  'Solo Defeat': STATE_COLORS.solo,
};

/** Buttons that an icon names, with the text that remains. */
const SYMBOLS_BY_NAME: Record<string, { icon: string; label: string } | undefined> = {
  'Bank Left': { icon: 'chevron-double-left', label: 'Bank' },
  'Bank Right': { icon: 'chevron-double-right', label: 'Bank' },
  'Channel Left': { icon: 'chevron-left', label: 'Channel' },
  'Channel Right': { icon: 'chevron-right', label: 'Channel' },
  'Previous Marker': { icon: 'skip-previous', label: 'Marker' },
  'Next Marker': { icon: 'skip-next', label: 'Marker' },
  Rewind: { icon: 'rewind', label: '' },
  Forward: { icon: 'fast-forward', label: '' },
  Stop: { icon: 'stop', label: '' },
  Play: { icon: 'play', label: '' },
  Record: { icon: 'record', label: '' },
  Up: { icon: 'menu-up', label: '' },
  Down: { icon: 'menu-down', label: '' },
  Left: { icon: 'menu-left', label: '' },
  Right: { icon: 'menu-right', label: '' },
};

/** Icons above the labels of the buttons beside the transport. */
const MODE_ICONS_BY_NAME: Record<string, string | undefined> = {
  Marker: 'map-marker-outline',
  Nudge: 'arrow-left-right',
  Cycle: 'repeat',
  Loop: 'repeat',
  Repeat: 'repeat',
  Drop: 'tray-arrow-down',
  Punch: 'tray-arrow-down',
  Autopunch: 'tray-arrow-down',
  Replace: 'swap-horizontal',
  Click: 'metronome',
  Metronome: 'metronome',
  Solo: 'headphones',
  'Clear Solo': 'headphones-off',
  Snap: 'magnet',
  Home: 'page-first',
  Start: 'page-first',
  Online: 'clock-outline',
  Pre: 'ray-end',
  Post: 'ray-start',
  End: 'page-last',
};

/** The label that an active layer gives `id`, if any. */
export function findLayerLabel(model: DawModel, id: ButtonId): string | undefined {
  return model.getActiveLayers().find((layer) => id in layer.labels)?.labels[id];
}

/** The host never sends labels or button colors: they follow from the template and its layers. */
export function getButtonAppearance(
  { model, settings }: SceneContext,
  id: ButtonId
): ButtonAppearance {
  const { template, customButtons } = settings;
  const customButton = customButtons[id];
  if (customButton) return { label: customButton.label, color: customButton.color };

  const stripButton = findStripButton(id);
  if (stripButton) {
    return {
      label: STRIP_BUTTON_LABELS[stripButton.kind],
      color: LED_COLORS[model.indicators.getLed(id)] ?? STRIP_BUTTON_COLORS[stripButton.kind],
      idleColor: model.indicators.getStripColor(stripButton.stripIndex),
    };
  }

  const layerLabel = findLayerLabel(model, id);
  const name = layerLabel ?? getButtonName(template, id);
  const color = COLORS_BY_NAME[name] ?? template.color;
  const isModeButton = PANELS[settings.protocolId].modeIds.includes(id);
  return {
    label: name,
    icon: isModeButton ? MODE_ICONS_BY_NAME[name] : undefined,
    ...SYMBOLS_BY_NAME[name],
    color,
    idleColor: layerLabel !== undefined || name === 'Record' ? color : 'neutral',
  };
}
