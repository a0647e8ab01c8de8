import { memo, type ReactElement } from 'react';

import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import { KeyswitchEntries } from '../steps/KeyswitchEntries';
import {
  createModuleComparison,
  type ModuleFieldsProps,
  useUpdateModule,
} from '../../moduleFields/useModuleForm';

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

function EventFields({ module }: ModuleFieldsProps): ReactElement {
  const { controllerId, getState } = useWorkspace();
  const baseChannel = useWorkspaceState(({ layout }) => layout.baseChannel);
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
      module={module}
      initialEventId={getState().view.problemTarget?.eventId}
      getWarning={(event) =>
        triggerProblems.find(({ path }) => module.events[Number(path[1])]?.id === event.id)?.message
      }
      onChange={(events) => updateModule({ events })}
    />
  );
}

export const ModuleEvents = memo(EventFields, createModuleComparison(LOOK_KEYS));
