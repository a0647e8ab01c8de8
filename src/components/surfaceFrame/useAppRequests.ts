import { useEffect, useEffectEvent } from 'react';

import { describeMissingTarget } from '@/core/eventTypes/actions/actionDefinitions';
import type { AppRequest } from '@/core/runtime/ControllerModel';
import { useAppStore } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { findEntry } from '@/stores/libraryEntry';
import { useSurfacePane } from './useSurfacePane';

/** Carries out what the actions of this pane's controller ask of the screen. */
export function useAppRequests(): void {
  const { controller, otherPaneId, switchController } = useSurfacePane();
  const model = useAppStore('runtime', ({ runtimes }) => runtimes.get(controller.id)?.model);
  const entries = useAppStore('library', (state) => state.entries);
  const showToast = useToast();

  const handleRequest = useEffectEvent((request: AppRequest) => {
    if (request.type === 'problem') showToast(request.message, { tone: 'warning' });
    if (request.type === 'notice') showToast(request.message);
    if (request.type !== 'openController') return;
    const { controllerId = '' } = request;
    if (!findEntry(entries, controllerId)) {
      showToast(describeMissingTarget('openController'), { tone: 'warning' });
    } else if (controllerId !== otherPaneId) {
      switchController(controllerId);
    }
  });
  useEffect(() => model?.onAppRequest?.((request) => handleRequest(request)), [model]);
}
