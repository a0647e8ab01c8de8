export * from '@/core/eventTypes/eventProperties';
