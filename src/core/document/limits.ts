export * from '@/core/common/limits';
