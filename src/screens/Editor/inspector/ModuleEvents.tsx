import { memo, type ReactElement } from 'react';

import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import type { ControlModule } from '@/core/document/moduleSchema';
import { listModuleProblems } from '@/core/document/moduleValidation';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { getDefaultPositions } from '@/core/moduleKinds/moduleProperties';
import { useEditorSession, useSessionState } from '../editorSession';
import { KeyswitchEntries } from './KeyswitchEntries';
import { createModuleComparison, type ModuleFieldsProps, useUpdateModule } from './useModuleForm';

/** The fields of a module on which no event depends. */
const LOOK_KEYS: (keyof ControlModule)[] = [
  'label',
  'caption',
  'axisLabels',
  'color',
  'style',
  'helpText',
  'x',
  'y',
  'w',
  'h',
];

/** Buttons, pads and keys are previewed pressed; everything else at its default. */
function getPreviewPosition(module: ControlModule): number {
  const isPressed = module.kind === 'button' || module.kind === 'pad' || module.kind === 'keyboard';
  return isPressed ? 1 : (getDefaultPositions(module)[0] ?? 0);
}

function EventFields({ module }: ModuleFieldsProps): ReactElement {
  const { controllerId, getState } = useEditorSession();
  const baseChannel = useSessionState(({ layout }) => layout.baseChannel);
  const updateModule = useUpdateModule(module.id);
  if (module.keyswitch) return <KeyswitchEntries module={module} bank={module.keyswitch} />;

  // Whether a trigger suits an event depends on the module, so the event's own form cannot tell.
  const triggerProblems = listModuleProblems(module).filter(({ path }) => path[2] === 'trigger');
  return (
    <EventListEditor
      controllerId={controllerId}
      baseChannel={baseChannel}
      events={module.events}
      triggers={getModuleDefinition(module.kind).triggers}
      range={module}
      previewPosition={getPreviewPosition(module)}
      isEndless={module.isEndless}
      isKeyboard={module.kind === 'keyboard'}
      initialEventId={getState().view.problemTarget?.eventId}
      getWarning={(event) =>
        triggerProblems.find(({ path }) => module.events[Number(path[1])]?.id === event.id)?.message
      }
      onChange={(events) => updateModule({ events })}
    />
  );
}

export const ModuleEvents = memo(EventFields, createModuleComparison(LOOK_KEYS));
