import type { ActionTarget } from '@/core/editor/actionTargets';
import type { EventFieldsProps } from '../eventEditorScope';

/** The action is `form.values.action`; change it with `form.setValues({ action })`. */
export interface ActionFieldsProps extends EventFieldsProps {
  target: ActionTarget | undefined;
}
