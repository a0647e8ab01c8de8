import { z } from 'zod';

import type { EventTrigger } from '@/core/eventTypes/eventSchema';
import { createDragBehavior } from '@/core/surface/behaviors/dragBehavior';
import type { Point } from '@/core/surface/geometry';
import type { XyVisual } from '@/core/surface/visuals';
import { getXyGeometry, getXyPositionAt } from '@/core/surface/controlGeometry/xyGeometry';
import { commonFieldsSchema } from '../commonFields';
import type { ControlContext, ControlParts } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { getPosition, getValueColor, type ModuleState } from '../moduleState';
import { findLfoRange, listMorphShares } from '../movement';
import { createCcFields, getCellSide, keepsPosition, TOUCH_TRIGGERS } from '../sharedMembers';
import { createAxisElements, createTouchCallbacks } from '../valueControls';
import { formatPosition, getPositionReadout, listValueTexts } from '../valueText';

const AXIS_TRIGGERS: readonly EventTrigger[] = ['axisX', 'axisY'];

export const xySchema = commonFieldsSchema.extend({ kind: z.literal('xy') });

type XyModule = z.infer<typeof xySchema>;

/** The coordinates of a pad that only morphs mean nothing to the user. */
const showsValues = ({ morphPresetIds, events }: XyModule): boolean =>
  morphPresetIds === undefined || events.length > 0;

function createVisual(state: ModuleState<XyModule>): XyVisual {
  const [xText = '', yText = ''] = listValueTexts(state);
  return {
    kind: 'xy',
    color: getValueColor(state),
    axisLabels: state.module.axisLabels ?? ['X', 'Y'],
    valueTexts: [xText, yText],
    showsValues: showsValues(state.module),
    x: getPosition(state),
    y: getPosition(state, 1),
    isTouched: state.touchCount > 0,
    lfoRange: findLfoRange(state),
    morphShares: listMorphShares(state),
  };
}

function createControl(context: ControlContext<XyModule>): ControlParts {
  const { module } = context.state;
  const geometry = getXyGeometry(context.frame, showsValues(module));
  const { callbacks, getTouch } = createTouchCallbacks(context);
  const onDoubleTap = (): void => getTouch()?.setPositions(context.state.defaultPositions);

  function followPoint(point: Point): void {
    const { x, y } = getXyPositionAt(geometry, point);
    getTouch()?.setPositions([x, y]);
  }

  return {
    behavior: createDragBehavior({ ...callbacks, onDoubleTap }, (start) => {
      followPoint(start);
      return followPoint;
    }),
    accessibility: createAxisElements(context, module.axisLabels ?? ['X', 'Y']),
  };
}

export const xyDefinition: ModuleKindDefinition<XyModule> = {
  name: 'XY pad',
  defaults: { w: 22, h: 20, defaultValues: [64, 64] },
  styles: ['standard'],
  triggers: [...AXIS_TRIGGERS, 'change', ...TOUCH_TRIGGERS],
  axisTriggers: AXIS_TRIGGERS,
  createPlayableFields: (createId) => createCcFields(createId, AXIS_TRIGGERS),
  isMomentary: () => false,
  hasStoredValue: keepsPosition,
  canTypeValue: () => false,
  formatPosition,
  getReadout: getPositionReadout,
  getTargetSide: getCellSide,
  createVisual,
  createControl,
};
