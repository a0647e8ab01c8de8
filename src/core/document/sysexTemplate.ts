export * from '@/core/eventTypes/sysexTemplate';
