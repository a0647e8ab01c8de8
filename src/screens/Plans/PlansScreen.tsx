import type { ReactElement } from 'react';

import { PlansView } from './PlansView';

export function PlansScreen(): ReactElement {
  return <PlansView />;
}
