export * from '@/core/eventTypes/eventAddress';
