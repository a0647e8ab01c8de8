import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import { truncateText } from '@/core/document/controllerNames';
import { listModuleEvents } from '@/core/document/events/listEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import type { NumberRegistry } from './addresses';
import { advanceChannels, advanceNumbers, incrementText } from './rowMessages';

export function incrementLabel(label: string): string {
  return label && truncateText(incrementText(label, ' '), MAX_LABEL_LENGTH);
}

export function exceedsLastChannel(module: ControlModule): boolean {
  return listModuleEvents(module).some(({ channel = 1 }) => channel > CHANNEL_COUNT);
}

/** Like `advanceNumbers`, but controllers continue on the next channel when none is free. */
export function advanceAcrossChannels(
  module: ControlModule,
  registry: NumberRegistry
): ControlModule | undefined {
  for (let current = module; !exceedsLastChannel(current);) {
    const advanced = advanceNumbers(current, registry);
    if (advanced) return advanced;
    current = advanceChannels(current, registry);
  }
  return undefined;
}
