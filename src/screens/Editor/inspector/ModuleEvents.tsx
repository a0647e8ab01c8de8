import type { ReactElement } from 'react';

import { EventListEditor } from '../../../components/eventEditor/EventListEditor';
import { TRIGGERS_BY_KIND } from '../../../core/controller/eventTriggers';
import type { ControlModule } from '../../../core/controller/moduleSchema';
import { listModuleProblems } from '../../../core/controller/moduleValidation';
import { getDefaultPositions } from '../../../core/modular/moduleValues';
import { useEditorSession } from '../editorSession';
import { KeyswitchEntries } from './KeyswitchEntries';
import { useUpdateModule } from './useModuleForm';

/** Buttons, pads and keys are previewed pressed; everything else at its default. */
function getPreviewPosition(module: ControlModule): number {
  const isPressed = module.kind === 'button' || module.kind === 'pad' || module.kind === 'keyboard';
  return isPressed ? 1 : (getDefaultPositions(module)[0] ?? 0);
}

export function ModuleEvents({ module }: { module: ControlModule }): ReactElement | null {
  const { controllerId, layout, view } = useEditorSession();
  const updateModule = useUpdateModule(module.id);
  if (module.keyswitch) return <KeyswitchEntries module={module} bank={module.keyswitch} />;
  if (module.kind === 'panel') return null;

  // Whether a trigger suits an event depends on the module, so the event's own form cannot tell.
  const triggerProblems = listModuleProblems(module).filter(({ path }) => path[2] === 'trigger');
  return (
    <EventListEditor
      controllerId={controllerId}
      baseChannel={layout.baseChannel}
      events={module.events}
      triggers={TRIGGERS_BY_KIND[module.kind]}
      range={module}
      previewPosition={getPreviewPosition(module)}
      isEndless={module.isEndless}
      isKeyboard={module.kind === 'keyboard'}
      initialEventId={view.problemTarget?.eventId}
      getWarning={(event) =>
        triggerProblems.find(({ path }) => path[1] === module.events.indexOf(event))?.message
      }
      onChange={(events, fieldKey) => updateModule({ events }, fieldKey)}
    />
  );
}
