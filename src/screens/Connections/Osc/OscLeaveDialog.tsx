import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import type { Controller } from '@/core/document/documentSchema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasOscDraft } from './useOscDraft';

/** Asks before the screen is left with unsaved OSC text. A tab stays mounted and needs none. */
export function OscLeaveDialog({ controller }: { controller: Controller }): ReactElement {
  const navigation = useAppNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  usePreventRemove(useHasOscDraft(controller), ({ data }) => setLeaveAction(data.action));

  function leaveScreen(): void {
    setLeaveAction(undefined);
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  return (
    <ConfirmDialog
      isVisible={leaveAction !== undefined}
      title="Discard your OSC changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={leaveScreen}
      onCancel={() => setLeaveAction(undefined)}
    />
  );
}
