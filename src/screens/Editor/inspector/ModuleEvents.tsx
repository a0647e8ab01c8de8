import { memo, type ReactElement } from 'react';

import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import { TRIGGERS_BY_KIND } from '@/core/document/eventTriggers';
import type { ControlModule } from '@/core/document/moduleSchema';
import { listModuleProblems } from '@/core/document/moduleValidation';
import { getDefaultPositions } from '@/core/controllers/modular/moduleValues';
import { useEditorSession, useSessionState } from '../editorSession';
import { KeyswitchEntries } from './KeyswitchEntries';
import { useUpdateModule } from './useModuleForm';

/** The fields of a module on which no event depends. */
const LOOK_KEYS: ReadonlySet<string> = new Set<keyof ControlModule>([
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
]);

interface ModuleEventsProps {
  module: ControlModule;
}

function differsOnlyInLook(first: ControlModule, second: ControlModule): boolean {
  const keys = Object.keys({ ...first, ...second }) as (keyof ControlModule)[];
  return keys.every((key) => first[key] === second[key] || LOOK_KEYS.has(key));
}

/** Buttons, pads and keys are previewed pressed; everything else at its default. */
function getPreviewPosition(module: ControlModule): number {
  const isPressed = module.kind === 'button' || module.kind === 'pad' || module.kind === 'keyboard';
  return isPressed ? 1 : (getDefaultPositions(module)[0] ?? 0);
}

function EventFields({ module }: ModuleEventsProps): ReactElement {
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
      triggers={TRIGGERS_BY_KIND[module.kind]}
      range={module}
      previewPosition={getPreviewPosition(module)}
      isEndless={module.isEndless}
      isKeyboard={module.kind === 'keyboard'}
      initialEventId={getState().view.problemTarget?.eventId}
      getWarning={(event) =>
        triggerProblems.find(({ path }) => path[1] === module.events.indexOf(event))?.message
      }
      onChange={(events, fieldKey) => updateModule({ events }, fieldKey)}
    />
  );
}

export const ModuleEvents = memo(EventFields, (previous, next) =>
  differsOnlyInLook(previous.module, next.module)
);
