import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { useAppContext } from '@/hooks/useAppContext';

const TITLE = 'Connect from a computer';

interface AdvertisingRowProps {
  isAdvertising: boolean;
  onStart: () => void;
}

export function AdvertisingRow({ isAdvertising, onStart }: AdvertisingRowProps): ReactElement {
  const { bluetooth } = useAppContext().services;
  const subtitle = isAdvertising
    ? 'Visible now. Choose this device in your computer’s Bluetooth MIDI list.'
    : 'Make this device visible to a Mac or PC';
  if (bluetooth.advertisingMode === 'systemScreen') {
    return <ListRow hasDivider title={TITLE} subtitle={subtitle} onPress={onStart} />;
  }
  return (
    <SwitchRow
      hasDivider
      title={TITLE}
      subtitle={subtitle}
      value={isAdvertising}
      onChange={(shouldAdvertise) => (shouldAdvertise ? onStart() : bluetooth.stopAdvertising())}
    />
  );
}
