import type { EventTrigger } from '@/core/eventTypes/eventSchema';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { Size } from '@/core/surface/geometry';
import type { ControlVisual, DisplayVisual, ModuleStyle } from '@/core/surface/visuals';
import type { ControlContext, ControlParts } from './controlContext';
import type { ControlModule } from './moduleSchema';
import type { ModuleSources } from './moduleSources';
import type { ModuleState } from './moduleState';

export type ValueReadout = Pick<DisplayVisual, 'valueText' | 'unit'>;

/** The definition of one kind of module in `core`. Every member is required. */
export interface ModuleKindDefinition<TModule extends ControlModule = ControlModule> {
  /** What the user reads, and the label of a new module. */
  name: string;
  /** The size of a new module, and each field that its schema requires beyond the common ones. */
  defaults: Pick<TModule, 'w' | 'h'> & Partial<TModule>;
  styles: readonly ModuleStyle[];
  /** The triggers of the module's own events; the first suits a new event. */
  triggers: readonly EventTrigger[];
  /** The trigger of each entry of `defaultValues`. Empty for a kind with one value. */
  axisTriggers: readonly EventTrigger[];
  /** The events or entries that make a new module play at once. */
  createPlayableFields(createId: () => string): Partial<TModule>;
  /** True when the module is on only while it is touched. */
  isMomentary(module: TModule): boolean;
  /** Whether presets and the live state keep a value for the module. */
  hasStoredValue(module: TModule): boolean;
  /** Whether the module has one value that the user can type into a display. */
  canTypeValue(module: TModule): boolean;
  formatPosition(module: TModule, position: number, axisIndex: number): string;
  /** What a display shows of the module. */
  getReadout(state: ModuleState<TModule>): ValueReadout;
  /** The shorter side of what a finger must hit in the module's grid `cell` or drawn `frame`. */
  getTargetSide(module: TModule, cell: Size, frame: Size): number;
  /** It may read from `sources` only the modules that `listDependencyIds` gives. */
  createVisual(
    state: ModuleState<TModule>,
    middleC: MiddleC,
    sources: ModuleSources
  ): ControlVisual;
  createControl(context: ControlContext<TModule>): ControlParts;
}
