import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { listOscDestinations } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { FEATURES, listLockedFeatures } from '@/core/document/plans/features';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { useAppStore } from '@/hooks/useAppContext';
import { palette, spacing } from '@/theme/tokens';
import { useInitialLibraryIds } from './useInitialLibraryIds';

/** What a user should know before adding `document`: its notes, paid items and OSC destination. */
export function DocumentDetails({ document }: { document: ControllerDocument }): ReactElement {
  const { id, notes } = document.controller;
  const oscDestinations = listOscDestinations(document.controller).filter(({ oscHost }) => oscHost);
  const plan = useAppStore('plan', (state) => state.plan);
  const isInLibrary = useInitialLibraryIds().has(id);
  const features = useMemo(() => listRequiredFeatures(document), [document]);
  const isPlayOnly = listLockedFeatures(plan, features).length > 0;

  return (
    <>
      {isInLibrary && (
        <NoticeBanner message="This controller is already in your library. It will be added as a copy." />
      )}
      {oscDestinations.map(({ id: destinationId, oscHost, oscPort }) => (
        <NoticeBanner
          key={destinationId}
          tone="warning"
          icon="access-point"
          title={`OSC destination: ${[oscHost, oscPort].filter(Boolean).join(':')}`}
          message="Nothing is sent there until you turn OSC on in this controller’s connections."
        />
      ))}
      {notes ? (
        <OutlinedCard title="Notes" icon="note-text-outline">
          <AppText color={palette.textSecondary} selectable>
            {notes}
          </AppText>
        </OutlinedCard>
      ) : null}
      {features.length === 0 ? (
        <OutlinedCard title="Works on every plan" icon="star-four-points">
          <AppText color={palette.textSecondary}>
            It has no expansion items, so you can play and edit all of it.
          </AppText>
        </OutlinedCard>
      ) : (
        <OutlinedCard title="Expansion items" icon="star-four-points">
          <AppText color={palette.textSecondary} style={styles.explanation}>
            {isPlayOnly
              ? 'This controller plays in full on your plan. To edit it, unlock the marked items.'
              : 'Your plan includes all of these.'}
          </AppText>
          {features.map((feature) => (
            <ListRow key={feature} title={FEATURES[feature].title} feature={feature} hasDivider />
          ))}
        </OutlinedCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.sm },
});
