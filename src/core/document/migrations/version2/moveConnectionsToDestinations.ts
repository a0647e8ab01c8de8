import type { MigrationStep } from '../MigrationStep';
import type { JsonObject } from '../rawDocument';

function omitUndefined(fields: JsonObject): JsonObject {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

function migrateController({
  midiInPort,
  midiInPortName,
  midiInPortKind,
  midiOutPort,
  midiOutPortName,
  midiOutPortKind,
  noteOutPort,
  noteOutPortName,
  noteOutPortKind,
  isNetworkMidiEnabled,
  baseChannel,
  oscHost,
  oscPort,
  oscReceivePort,
  oscAcceptsAnyHost,
  isOscEnabled,
  ...controller
}: JsonObject): JsonObject {
  const midiFields = { protocol: 'midi', isNetworkMidiEnabled, baseChannel };
  const destinations: JsonObject[] = [
    {
      id: 'midi',
      ...midiFields,
      midiInPort,
      midiInPortName,
      midiInPortKind,
      midiOutPort,
      midiOutPortName,
      midiOutPortKind,
    },
  ];
  if (noteOutPort !== undefined) {
    destinations.push({
      id: 'notes',
      ...midiFields,
      midiOutPort: noteOutPort,
      midiOutPortName: noteOutPortName,
      midiOutPortKind: noteOutPortKind,
    });
  }
  const oscFields = { oscHost, oscPort, oscReceivePort, oscAcceptsAnyHost, isOscEnabled };
  if (Object.values(oscFields).some((value) => value !== undefined)) {
    destinations.push({ id: 'osc', protocol: 'osc', ...oscFields });
  }
  return { ...controller, destinations: destinations.map(omitUndefined) };
}

/** Version 1 had one MIDI port pair, one note output and one OSC endpoint, as controller fields. */
export const moveConnectionsToDestinations: MigrationStep = {
  migrateDocument: (document) => ({
    ...document,
    controller: migrateController(document.controller),
  }),
};
