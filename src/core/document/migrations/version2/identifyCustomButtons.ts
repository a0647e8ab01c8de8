import { MACKIE_BUTTON_IDS } from '@/core/protocols/mackie/buttonNoteNumbers';
import type { MigrationStep } from '../MigrationStep';
import { isJsonObject } from '../rawDocument';

/** A custom DAW button was stored under its decimal Mackie Control note. It is now under its id. */
export const identifyCustomButtons: MigrationStep = {
  migrateDocument(document) {
    const { daw } = document;
    if (!isJsonObject(daw) || !isJsonObject(daw.customButtons)) return document;
    const entries = Object.entries(daw.customButtons).map(([note, button]): [string, unknown] => [
      MACKIE_BUTTON_IDS[Number(note)] ?? note,
      button,
    ]);
    return { ...document, daw: { ...daw, customButtons: Object.fromEntries(entries) } };
  },
};
