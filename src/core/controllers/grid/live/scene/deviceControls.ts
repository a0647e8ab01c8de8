import type { Rect } from '@/core/surface/geometry';
import type { LiveView } from '../readView';
import { createKeyControl, type LiveControl, type LiveControlContext } from './liveControls';
import type { DeviceAreas } from './liveLayout';
import { type CaptionVisual, formatRange, LOADING_PAD, NO_PAD } from './liveVisuals';
import { createKnobControl } from './parameterControls';

function getTitle({ device }: LiveView): Omit<CaptionVisual, 'kind'> {
  if (!device) {
    return { title: 'Tap a track above', detail: 'Return and master tracks are out of reach' };
  }
  const { trackName = '', deviceNames, deviceIndex, color } = device;
  if (!deviceNames) return { title: 'Reading devices…', detail: trackName, color };
  const title = deviceNames[deviceIndex];
  if (title === undefined)
    return { title: 'No devices', detail: `Add one to ${trackName} in Live`, color };
  return {
    title,
    detail: `${trackName} · device ${deviceIndex + 1} of ${deviceNames.length}`,
    color,
  };
}

function createDeviceArrow(
  context: LiveControlContext,
  frame: Rect,
  direction: 1 | -1
): LiveControl {
  const { session } = context;
  const getTargetIndex = (): number => (session.getView().device?.deviceIndex ?? 0) + direction;
  return createKeyControl(context, {
    label: direction < 0 ? 'Previous device' : 'Next device',
    frame,
    onPress: () => session.moveView({ deviceIndex: getTargetIndex(), firstParameterIndex: 0 }),
    getFace: () => ({
      icon: direction < 0 ? 'chevron-left' : 'chevron-right',
      isDisabled: session.getView().device?.deviceNames?.[getTargetIndex()] === undefined,
    }),
  });
}

export function createDeviceControls(
  context: LiveControlContext,
  areas: DeviceAreas,
  pageButton: Rect
): LiveControl[] {
  const { getView, moveView } = context.session;
  const knobCount = areas.knobs.length;
  const getFirstIndex = (): number => getView().position.firstParameterIndex;
  const getParameterCount = (): number => getView().device?.parameterCount ?? 0;
  const knobs = areas.knobs.map((frame, index) =>
    createKnobControl(context, {
      label: `Knob ${index + 1}`,
      frame,
      getColor: () => getView().device?.color,
      getParameter: () => getView().device?.parameters[index],
      getPlaceholder() {
        const { device } = getView();
        const isLoading = device?.deviceNames?.length !== 0 && device?.parameterCount === undefined;
        return device && (isLoading || device.parameters[index]) ? LOADING_PAD : NO_PAD;
      },
    })
  );
  return [
    createKeyControl(context, {
      label: 'Next knobs',
      frame: pageButton,
      onPress() {
        const index = getFirstIndex() + knobCount;
        moveView({ firstParameterIndex: index < getParameterCount() ? index : 0 });
      },
      getFace() {
        const count = getParameterCount();
        const text =
          count > 0 ? `Knobs ${formatRange(getFirstIndex(), knobCount, count)}` : 'No knobs';
        return { text, isDisabled: count <= knobCount };
      },
    }),
    createDeviceArrow(context, areas.previousButton, -1),
    {
      key: 'Device',
      frame: areas.title,
      getVisual: () => ({ kind: 'caption', ...getTitle(getView()) }),
      accessibility: [
        {
          label: 'Device name',
          role: 'text',
          getState() {
            const { title, detail } = getTitle(getView());
            return { text: `${title}, ${detail}` };
          },
        },
      ],
    },
    createDeviceArrow(context, areas.nextButton, 1),
    ...knobs,
  ];
}
