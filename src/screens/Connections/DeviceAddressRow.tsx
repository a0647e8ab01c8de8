import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { palette } from '@/theme/tokens';
import { ActionRow } from './ActionRow';
import { useLocalAddresses } from './useLocalAddresses';

/** The address to enter on the computer. `port` is the one that this device listens on. */
export function DeviceAddressRow({ port }: { port: number | undefined }): ReactElement {
  const addresses = useLocalAddresses();
  const isOffline = addresses?.length === 0;
  const instruction = `Enter this address${port === undefined ? '' : ` and port ${port}`} on your computer`;
  return (
    <ActionRow
      title="This device"
      subtitle={isOffline ? 'Not on a network. Turn on Wi-Fi.' : instruction}
      subtitleColor={isOffline ? palette.textError : undefined}
      trailing={
        <AppText selectable variant="valueSmall">
          {addresses?.join('\n')}
        </AppText>
      }
    />
  );
}
