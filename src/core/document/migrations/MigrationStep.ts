import type { ControllerDocument } from '../documentSchema';
import type { RawDocument } from './rawDocument';

/**
 * One change of the stored format. Its functions are pure: they change no argument and use no
 * clock or random id, so a controller and its draft get the same result. They pass a value that
 * they do not understand through, and the schema then reports it with its field.
 */
export interface MigrationStep {
  /** Receives a stored controller, a controller of a file, or a draft, whose `presets` is empty. */
  migrateDocument?: (document: RawDocument) => RawDocument;
  /** `document` is the controller that owns `liveState`, already in the current format. */
  migrateLiveState?: (liveState: unknown, document: ControllerDocument) => unknown;
  /** Receives a small record by its storage key, such as `settings` or `network`. */
  migrateRecord?: (data: unknown, key: string) => unknown;
}
