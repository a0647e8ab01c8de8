import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { LockBadge } from '@/components/common/LockBadge';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { StatusDot } from '@/components/common/StatusDot';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { getOscDestination } from '@/core/document/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { getOscEndpoint } from '@/core/runtime/destinationPorts';
import type { PortStatus } from '@/core/runtime/ports';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasFeature } from '@/hooks/useFeature';
import { useUpgrade } from '@/hooks/useUpgrade';
import { findEntry } from '@/stores/libraryEntry';
import { palette, spacing } from '@/theme/tokens';
import { getOscHint } from '../connectionHints';
import { DeviceAddressRow } from '../DeviceAddressRow';
import { HintBanner } from '../HintBanner';
import { OscForm } from './OscForm';

const STATUS_TEXTS: Record<PortStatus, string> = {
  closed: 'Off. Nothing is sent or received',
  connecting: 'Starting…',
  connected: 'On',
  lost: 'Not working. Retrying…',
};

interface OscCardProps {
  controller: Controller;
}

function OscSwitches({ controller }: OscCardProps): ReactElement {
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const status =
    useAppStore('runtime', ({ statuses }) => statuses.get(controller.id)?.osc) ?? 'closed';
  const endpoint = getOscEndpoint(getOscDestination(controller));
  const midiControlPort = useAppStore('network', (state) => state.localPort);
  const problem = useAppStore(
    'runtime',
    ({ statuses }) =>
      statuses.get(controller.id)?.destinations.get(getOscDestination(controller)?.id ?? '')
        ?.oscProblem
  );
  return (
    <>
      <SwitchRow
        title="Use OSC"
        subtitle={STATUS_TEXTS[status]}
        leading={<StatusDot status={status} />}
        value={getOscDestination(controller)?.isOscEnabled ?? false}
        hasDivider
        onChange={(isOscEnabled) => void configurePorts(controller.id, { isOscEnabled })}
      />
      {endpoint && problem && <HintBanner hint={getOscHint(problem, endpoint, midiControlPort)} />}
      <SwitchRow
        title="Accept from any computer"
        subtitle="Anyone on this network could move your controls."
        value={getOscDestination(controller)?.oscAcceptsAnyHost ?? false}
        hasDivider
        onChange={(oscAcceptsAnyHost) => void configurePorts(controller.id, { oscAcceptsAnyHost })}
      />
    </>
  );
}

export function OscCard({ controller }: OscCardProps): ReactElement {
  const navigation = useAppNavigation();
  const openUpgrade = useUpgrade();
  const isConfigured = getOscDestination(controller)?.oscHost !== undefined;
  const hasOscEvents = useAppStore('library', ({ entries }) =>
    findEntry(entries, controller.id)?.requiredFeatures.includes('osc')
  );
  // A controller that came with OSC plays on every plan, so its destination can be set.
  const isLocked = !useHasFeature('osc') && !isConfigured && !hasOscEvents;

  return (
    <OutlinedCard
      title="OSC"
      icon="access-point"
      accessory={isLocked && <LockBadge feature="osc" />}
    >
      <OscForm controller={controller} isReadOnly={isLocked} />
      {isConfigured && <OscSwitches controller={controller} />}
      <DeviceAddressRow port={getOscDestination(controller)?.oscReceivePort} />
      <View style={styles.footer}>
        {isLocked ? (
          <>
            <AppText color={palette.textSecondary}>
              Send and receive OSC over your network with the PRO expansion.
            </AppText>
            <ActionButton
              label="See plans"
              icon="star-four-points"
              variant="tonal"
              onPress={() => openUpgrade('osc')}
            />
          </>
        ) : (
          <NoticeBanner
            message="Nothing arriving? Allow the send port in your computer’s firewall."
            action={{
              label: 'OSC guide',
              onPress: () => navigation.navigate('Guide', { guideId: 'osc' }),
            }}
          />
        )}
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm, gap: spacing.md },
});
