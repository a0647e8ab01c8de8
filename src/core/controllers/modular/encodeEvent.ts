export * from '@/core/eventTypes/encodeEvent';
