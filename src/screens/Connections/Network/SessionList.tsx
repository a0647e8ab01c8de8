import { Fragment, type ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { findPeerOfPort } from '@/core/runtime/network/peers';
import { listSessionEntries } from '@/core/runtime/network/rtpMidi/sessionList';
import { useAppStore } from '@/hooks/useAppContext';
import { getNetworkHint, getSessionHint } from '../connectionHints';
import { HintBanner } from '../HintBanner';
import { MissingPortRow } from '../Ports/PortRows';
import { RowSpinner } from '../RowSpinner';
import { useLocalAddresses } from '../useLocalAddresses';
import type { PortSelection } from '../Ports/usePortSelection';
import { SessionRow } from './SessionRow';

/** Remembered and nearby sessions, each followed by the hint for its failure. */
export function SessionList({ selection }: { selection: PortSelection | undefined }): ReactElement {
  const network = useAppStore('network', (state) => state);
  const entries = listSessionEntries({ ...network, localAddresses: useLocalAddresses() });
  const networkHint = getNetworkHint(network);
  const isSearching = network.isEnabled && !networkHint && entries.length === 0;
  const unknownPorts = selection?.missingPorts.filter(
    ({ reference, kind }) =>
      kind === 'network' &&
      !findPeerOfPort(network.peers, reference) &&
      entries.every(({ address }) => address.name !== reference.name)
  );

  return (
    <>
      {networkHint && <HintBanner hint={networkHint} />}
      {selection &&
        unknownPorts?.map((missingPort) => (
          <MissingPortRow
            key={missingPort.reference.id}
            missingPort={missingPort}
            selection={selection}
          />
        ))}
      {entries.map((entry) => {
        const { address, peer, status, isNearby } = entry;
        return (
          <Fragment key={peer?.id ?? address.name}>
            <SessionRow entry={entry} selection={selection} />
            {status?.failure && !networkHint && (
              <HintBanner hint={getSessionHint(status.failure, address, isNearby)} />
            )}
          </Fragment>
        );
      })}
      {isSearching && (
        <ListRow
          title="Looking for computers"
          subtitle="Enable a network session on your computer, or add it by its address."
          leading={<RowSpinner />}
          hasDivider
        />
      )}
    </>
  );
}
