import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactElement, useCallback, useContext, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { cardStyles } from '@/components/common/OutlinedCard';
import { useScreenMargins } from '@/components/layout/ScreenFrame';
import type { PeerAddress } from '@/core/runtime/network/peers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { palette, radii, sizes, spacing } from '@/theme/tokens';

function useIsSurfaceShown(): boolean {
  const container = useContext(NavigationContainerRefContext);
  return useSyncExternalStore(
    useCallback(
      (listener) => container?.addListener('state', listener) ?? (() => undefined),
      [container]
    ),
    () => container?.isReady() === true && container.getCurrentRoute()?.name === 'Surface'
  );
}

function ConsentCard({ inviter }: { inviter: PeerAddress }): ReactElement {
  const acceptInvitation = useAppStore('network', (state) => state.acceptInvitation);
  const declineInvitation = useAppStore('network', (state) => state.declineInvitation);
  return (
    <View role="alert" style={[cardStyles.outline, styles.card]}>
      <View style={styles.row}>
        <IconTile icon="lan-connect" hue={palette.accent} />
        <View style={styles.fill}>
          <AppText variant="heading">{`${inviter.name} wants to connect`}</AppText>
          <AppText color={palette.textSecondary}>
            {`Allow ${inviter.host} to exchange MIDI, now and later? You can undo this in Connections.`}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <ActionButton
          label="Decline"
          variant="tonal"
          style={styles.fill}
          onPress={() => declineInvitation(inviter)}
        />
        <ActionButton
          label="Allow"
          variant="primary"
          style={styles.fill}
          onPress={() => acceptInvitation(inviter)}
        />
      </View>
    </View>
  );
}

/** Lets touches through, so it can neither block a control nor be answered by accident. */
function PassiveNotice({ inviter }: { inviter: PeerAddress }): ReactElement {
  return (
    <View role="status" style={[cardStyles.outline, styles.row, styles.pill]}>
      <Icon name="lan-connect" size={18} color={palette.accent} />
      <AppText variant="label" style={styles.pillText}>
        {`${inviter.name} wants to connect. Answer in Connections.`}
      </AppText>
    </View>
  );
}

/** Asks for consent when an unknown computer invites this device. It is never modal. */
export function InvitationPrompt(): ReactElement | null {
  const inviter = useAppStore('network', ({ inviters }) => inviters[0]);
  const isSurfaceShown = useIsSurfaceShown();
  const insets = useSafeAreaInsets();
  const margins = useScreenMargins();
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  useAnnouncement(inviter && `${inviter.name} wants to connect`);
  if (!inviter) return null;
  // On a phone the notice spans the width, so it goes above the surface's bottom row of buttons.
  const bottomOffset = isNarrow ? sizes.touchTarget + spacing.xl : spacing.sm;
  const position = isSurfaceShown
    ? { bottom: insets.bottom + bottomOffset }
    : { top: insets.top + spacing.sm };
  return (
    <View style={[styles.overlay, margins, position]}>
      <ChromeTextScale>
        {isSurfaceShown ? <PassiveNotice inviter={inviter} /> : <ConsentCard inviter={inviter} />}
      </ChromeTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: palette.surfaceRaised,
    boxShadow: `0 8px 32px ${palette.scrim}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
  pillText: { flexShrink: 1 },
});
