import type { PropsWithChildren, ReactElement } from 'react';

import { FontScaleLimitContext } from '@/hooks/window/useFontScale';
import { fontScaleLimits } from '@/theme/tokens';

/** Limits the growth of all text in a header, footer or toolbar that does not scroll. */
export function ChromeTextScale({ children }: PropsWithChildren): ReactElement {
  return <FontScaleLimitContext value={fontScaleLimits.chrome}>{children}</FontScaleLimitContext>;
}
