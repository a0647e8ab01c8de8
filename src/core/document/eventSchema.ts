export * from '@/core/eventTypes/eventSchema';
