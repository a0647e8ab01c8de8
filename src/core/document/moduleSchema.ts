export * from '@/core/moduleKinds/moduleSchema';
