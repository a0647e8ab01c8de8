import type { SlicedTask } from '@/core/common/slicedTask';

export const UNSLICED_TASK: SlicedTask = { reportProgress: () => Promise.resolve() };
