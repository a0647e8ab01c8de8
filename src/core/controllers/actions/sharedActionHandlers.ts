import type { AppRequest } from '@/core/runtime/ControllerModel';
import type { ActionHandlers } from './actionRunner';

export type SharedActionKind = 'openController' | 'panic';

/** The actions that every type of controller runs: those without `needsPages`. */
export function createSharedActionHandlers(
  requestApp: (request: AppRequest) => void
): ActionHandlers<SharedActionKind> {
  return {
    openController: ({ targetId }) =>
      requestApp({ type: 'openController', controllerId: targetId }),
    panic: () => requestApp({ type: 'panic' }),
  };
}
