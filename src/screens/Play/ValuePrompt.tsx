import type { ReactElement } from 'react';
import { z } from 'zod';

import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { PickerSheet } from '@/components/fields/PickerSheet';
import { PromptDialog } from '@/components/fields/PromptDialog';
import { getModuleName } from '@/core/document/layout/moduleNames';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { getPosition, type ModuleState } from '@/core/moduleKinds/moduleState';
import {
  getStepIndex,
  getStepPosition,
  hasLongStepList,
  hasStepList,
} from '@/core/moduleKinds/positions';
import { formatStateValue, getDisplayRange, parseValueText } from '@/core/moduleKinds/valueText';

interface ValuePromptProps {
  model: ModularModel;
  state: ModuleState;
  onClose: () => void;
}

/** Sets a module to an exact value: a typed number, or one of its named steps. */
export function ValuePrompt({ model, state, onClose }: ValuePromptProps): ReactElement {
  const { module } = state;
  const title = getModuleName(module);

  function submitPosition(position: number | undefined): void {
    if (position !== undefined) model.enterPosition(state, position);
    onClose();
  }

  if (hasStepList(module)) {
    const listProps = {
      title,
      options: (module.stepList ?? []).map(({ label }, value) => ({ label, value })),
      value: state.isUnknown ? -1 : getStepIndex(module, getPosition(state)),
      onChange: (stepIndex: number) => submitPosition(getStepPosition(module, stepIndex)),
      onClose,
    };
    if (!hasLongStepList(module)) return <ChoiceSheet isVisible {...listProps} />;
    const subtitle = state.isUnknown ? 'Not known yet' : `Now ${formatStateValue(state)}`;
    return <PickerSheet {...listProps} subtitle={subtitle} />;
  }

  const { min, max, unit } = getDisplayRange(module);
  const rangeText = `${min} to ${max} ${unit}`.trim();
  const schema = z.string().refine((text) => parseValueText(module, text) !== undefined, {
    error: `Enter a number from ${rangeText}.`,
  });
  return (
    <PromptDialog
      isVisible
      title={title}
      message={state.isUnknown ? 'Not known yet' : `Now ${formatStateValue(state)}`}
      label="Value"
      placeholder={rangeText}
      // The decimal pad has no minus key, and no letters for a unit.
      keyboardType={
        Math.min(min, max) < 0 || unit !== '' ? 'numbers-and-punctuation' : 'decimal-pad'
      }
      schema={schema}
      confirmLabel="Send"
      onSubmit={(text) => submitPosition(parseValueText(module, text))}
      onCancel={onClose}
    />
  );
}
