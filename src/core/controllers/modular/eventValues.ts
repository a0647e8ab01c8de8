export * from '@/core/eventTypes/eventValues';
