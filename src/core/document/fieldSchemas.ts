export * from '@/core/common/fieldSchemas';
