import { z } from 'zod';

import { createIntegerSchema } from '@/core/common/fieldSchemas';
import type { LayoutFrame } from '@/core/document/layout/layoutFrames';
import type { Size } from '@/core/surface/geometry';

/** The values that keep `frame` on the page when one of its fields changes. */
export function createFrameSchema(frame: LayoutFrame, page: Size): z.ZodType<LayoutFrame> {
  return z.object({
    x: createIntegerSchema('a position', 0, page.width - frame.w),
    y: createIntegerSchema('a position', 0, page.height - frame.h),
    w: createIntegerSchema('a width', 1, page.width - frame.x),
    h: createIntegerSchema('a height', 1, page.height - frame.y),
  });
}
