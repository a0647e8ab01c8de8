// SCAFFOLD: the owner replaces this file.
import type { ControllerDocument } from '../controller/documentSchema';
import type { DeviceContext, DeviceModel } from '../runtime/DeviceModel';
export interface ModularDevice extends DeviceModel {
  type: 'modular';
}
export function createModularDevice(
  _document: ControllerDocument,
  _context: DeviceContext
): ModularDevice {
  return {
    type: 'modular',
    setDocument() {},
    receiveMidi() {},
    releaseAll() {},
    listPanicChannels: () => [],
    dispose() {},
  };
}
