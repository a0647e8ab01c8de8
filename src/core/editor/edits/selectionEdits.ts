import { channelSchema } from '@/core/common/fieldSchemas';
import { mapModuleEvents } from '@/core/document/events/mapEvents';
import { updateEvent } from '@/core/eventTypes/createEvent';
import { hasChannel } from '@/core/eventTypes/eventProperties';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import type { ControlModule, ModuleStyle } from '@/core/moduleKinds/moduleSchema';
import { mapPageModules, replacePage } from '../layout';
import { acceptEdit, checkSchema, createPageEdit, type LayoutEdit } from './edit';

export function hasStyle({ kind }: ControlModule, style: ModuleStyle): boolean {
  return getModuleDefinition(kind).styles.includes(style);
}

/** The styles that any of `modules` can have. */
export function listSelectionStyles(modules: readonly ControlModule[]): ModuleStyle[] {
  return [...new Set(modules.flatMap(({ kind }) => getModuleDefinition(kind).styles))];
}

/** Moves every channel message of the modules to `channel`; undefined is the base channel. */
export function setModuleChannel(
  pageId: string,
  moduleIds: readonly string[],
  channel: number | undefined
): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const ids = new Set(moduleIds);
    const changedPage = mapPageModules(page, (module) => {
      if (!ids.has(module.id)) return module;
      return mapModuleEvents(module, (event) =>
        hasChannel(event) && event.channel !== channel ? updateEvent(event, { channel }) : event
      );
    });
    return (
      checkSchema(channelSchema.optional(), channel) ?? acceptEdit(replacePage(layout, changedPage))
    );
  });
}
