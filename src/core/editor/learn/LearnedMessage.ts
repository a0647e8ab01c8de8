import type { EventFields, EventType } from '@/core/eventTypes/eventSchema';

/** The fields of an event that say which message it is, and the value that the message had. */
export type LearnedMessage = EventFields & { type: EventType; value?: number };
