export * from '@/core/eventTypes/createEvent';
