import type { GridModel } from '@/core/controllers/grid/gridModel';
import type { ControllerDocument } from '@/core/document/documentSchema';

/** The props of the screen for either kind of host. */
export interface HostViewProps {
  document: ControllerDocument;
  model: GridModel;
  onSetUpLive: () => void;
}
