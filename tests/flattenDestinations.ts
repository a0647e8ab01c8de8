import type { Controller, ControllerDocument } from '@/core/document/documentSchema';

/** `controller` with the fields of its destinations as its own, under their version 1 names. */
export function flattenDestinations({ destinations, ...fields }: Controller) {
  const flattened = destinations.map(({ id, protocol: _protocol, ...settings }) =>
    id === 'notes'
      ? {
          noteOutPort: settings.midiOutPort,
          noteOutPortName: settings.midiOutPortName,
          noteOutPortKind: settings.midiOutPortKind,
        }
      : settings
  );
  return Object.assign({}, ...flattened, fields);
}

export function flattenDocument(document: ControllerDocument) {
  return { ...document, controller: flattenDestinations(document.controller) };
}
