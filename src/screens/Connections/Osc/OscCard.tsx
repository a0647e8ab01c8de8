import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { LockBadge } from '@/components/common/LockBadge';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { getOscDestination } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasFeature } from '@/hooks/useFeature';
import { useUpgrade } from '@/hooks/useUpgrade';
import { findEntry } from '@/stores/libraryEntry';
import { palette, spacing } from '@/theme/tokens';
import { OscSettings } from './OscSettings';

export function OscCard({ controller }: { controller: Controller }): ReactElement {
  const navigation = useAppNavigation();
  const openUpgrade = useUpgrade();
  const destination = getOscDestination(controller);
  const isConfigured = destination?.oscHost !== undefined;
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
      <OscSettings controllerId={controller.id} destination={destination} isReadOnly={isLocked} />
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
