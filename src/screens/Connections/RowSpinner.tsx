import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { palette } from '@/theme/tokens';

/** Hidden from screen readers, because the title of its row says what is in progress. */
export function RowSpinner(): ReactElement {
  return <ActivityIndicator aria-hidden size="small" color={palette.accent} />;
}
