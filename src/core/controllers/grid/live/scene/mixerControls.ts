import type { Rect } from '@/core/surface/geometry';
import { createKeyControl, type LiveControl, type LiveControlContext } from './liveControls';
import type { StripAreas } from './liveLayout';
import { createKnobControl, createVolumeControl } from './parameterControls';
import {
  createMeterControl,
  createSwitchControls,
  getPlaceholder,
  getTrackColor,
} from './trackControls';

function createStripControls(
  context: LiveControlContext,
  areas: StripAreas,
  column: number
): LiveControl[] {
  const { getView } = context.session;
  const getStrip = () => getView().mixer?.strips[column];
  const getColor = (): string | undefined => getTrackColor(getView(), column);
  const knobs = areas.knobs.map((frame, row) => {
    const getParameter = () => getStrip()?.knobs[getView().position.firstMixerKnobIndex + row];
    return createKnobControl(context, {
      label: `Knob ${row + 1} column ${column + 1}`,
      frame,
      getColor,
      getParameter,
      getPlaceholder: () => getPlaceholder(getView(), getParameter() !== undefined),
    });
  });
  return [
    ...knobs,
    createVolumeControl(context, {
      label: `Fader ${column + 1}`,
      frame: areas.fader,
      getColor,
      getParameter: () => getStrip()?.volume,
      getPlaceholder: () => getPlaceholder(getView(), getStrip() !== undefined),
    }),
    createMeterControl(context, areas.meter, column),
    ...createSwitchControls(context, areas.switches, column),
  ];
}

export function createMixerControls(
  context: LiveControlContext,
  strips: readonly StripAreas[],
  pageButton: Rect,
  knobCount: number
): LiveControl[] {
  const { session } = context;
  const listKnobNames = (): string[] => session.getView().mixer?.knobNames ?? [];
  function getNextIndex(): number {
    const index = session.getView().position.firstMixerKnobIndex + knobCount;
    return index < listKnobNames().length ? index : 0;
  }
  return [
    createKeyControl(context, {
      label: 'Next knobs',
      frame: pageButton,
      onPress: () => session.moveView({ firstMixerKnobIndex: getNextIndex() }),
      getFace() {
        const isDisabled = listKnobNames().length <= knobCount;
        const text = isDisabled ? 'More sends' : `Show ${listKnobNames()[getNextIndex()]}`;
        return { text, isDisabled };
      },
    }),
    ...strips.flatMap((areas, column) => createStripControls(context, areas, column)),
  ];
}
