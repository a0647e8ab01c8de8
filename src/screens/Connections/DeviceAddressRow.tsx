import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { palette } from '../../theme/tokens';
import { useLocalAddresses } from './useLocalAddresses';

/** The address to enter on the computer. `port` is the one that this device listens on. */
export function DeviceAddressRow({ port }: { port: number | undefined }): ReactElement {
  const addresses = useLocalAddresses();
  const isOffline = addresses?.length === 0;
  const instruction = `Enter this address${port === undefined ? '' : ` and port ${port}`} on your computer`;
  return (
    <ListRow
      title="This device"
      subtitle={isOffline ? 'Not on a network. Turn on Wi-Fi.' : instruction}
      subtitleColor={isOffline ? palette.textError : undefined}
      trailing={
        <AppText selectable variant="valueSmall" maxFontSizeMultiplier={1.3}>
          {addresses?.join('\n')}
        </AppText>
      }
      hasDivider
    />
  );
}
