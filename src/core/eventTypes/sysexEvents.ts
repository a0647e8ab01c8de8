import { formatSysexTemplate } from '@/core/protocols/sysex/formatTemplate';
import {
  bindDeviceAddress,
  type DeviceAddress,
  mapSharedModuleIds,
  type SysexTemplate,
} from '@/core/protocols/sysex/template';
import { getSysexTemplate } from './definitions/sysex';
import type { ControlEvent } from './eventSchema';

/** Returns `event` itself unless it is a valid SysEx event with a byte in braces. */
function transformTemplate(
  event: ControlEvent,
  transform: (template: SysexTemplate) => SysexTemplate
): ControlEvent {
  if (event.type !== 'sysex' || !event.sysexHex.includes('{')) return event;
  const template = getSysexTemplate(event);
  const sysexHex = formatSysexTemplate(transform(template));
  return sysexHex === formatSysexTemplate(template) ? event : { ...event, sysexHex };
}

/** Writes the device id and the channel into the bytes of a SysEx event. */
export function bindEventToDevice(event: ControlEvent, address: DeviceAddress): ControlEvent {
  return transformTemplate(event, (template) => bindDeviceAddress(template, address));
}

/** Where `event` shares a byte with a module in `newIds`, it follows the copy. */
export function retargetSharedBytes(
  event: ControlEvent,
  newIds: ReadonlyMap<string, string>
): ControlEvent {
  return transformTemplate(event, (template) =>
    mapSharedModuleIds(template, (id) => newIds.get(id) ?? id)
  );
}
