export * from '@/core/eventTypes/eventValidation';
export * from '@/core/common/fieldProblems';
