import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { StackRoutes } from '@/routes/routes';

export function SetupButton(params: StackRoutes['ConnectionSetup']): ReactElement {
  const navigation = useAppNavigation();
  const SizedButton = useLayoutSize().sizeClass === 'compactPortrait' ? IconButton : ActionButton;
  return (
    <SizedButton
      icon="auto-fix"
      label="Guided setup"
      onPress={() => navigation.navigate('ConnectionSetup', params)}
    />
  );
}
