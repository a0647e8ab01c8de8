import { createContext, useContext } from 'react';
import type { Edge } from 'react-native-safe-area-context';

import { forwardToSheets } from '@/hooks/forwardedContexts';
import type { Controller } from '@/core/document/documentSchema';

/** One controller as one pane of one window shows it. */
export interface SurfacePaneState {
  controller: Controller;
  /** The performance lock: nothing may leave the surface or change the controller. */
  isLocked: boolean;
  /** False when the controller uses items above the plan. It then only plays. */
  isEditable: boolean;
  /** The window edges that this pane touches. */
  safeEdges: readonly Edge[];
  /** The controller in the other pane, when two are side by side. */
  otherPaneId: string | undefined;
  setLocked: (isLocked: boolean) => void;
  panic: () => void;
  switchController: (controllerId: string) => void;
  /** Absent when the window already has two panes or is too small for them. */
  openBeside: ((controllerId: string) => void) | undefined;
  /** Closes this pane, or leaves the surface when it is the only one. */
  close: () => void;
}

export const SurfacePaneContext = forwardToSheets(
  createContext<SurfacePaneState | undefined>(undefined)
);

export function useSurfacePane(): SurfacePaneState {
  const pane = useContext(SurfacePaneContext);
  if (!pane) throw new Error('useSurfacePane must be called below the Surface screen');
  return pane;
}
