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
import { listMovedSessions } from '@/core/runtime/network/rtpMidi/sessionList';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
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

interface ConsentRequest {
  title: string;
  message: string;
  allow: () => void;
  decline: () => void;
}

function useConsentRequest(): ConsentRequest | undefined {
  const { getState } = useAppContext().stores.network;
  const inviter = useAppStore('network', ({ inviters }) => inviters[0]);
  const movedSession = useAppStore('network', (state) => listMovedSessions(state)[0]);
  if (inviter) {
    return {
      title: `${inviter.name} wants to connect`,
      message: `Allow ${inviter.host} to exchange MIDI, now and later? You can undo this in Connections.`,
      allow: () => getState().acceptInvitation(inviter),
      decline: () => getState().declineInvitation(inviter),
    };
  }
  return (
    movedSession && {
      title: `${movedSession.name} may have moved`,
      message: `It no longer answers, and a computer at ${movedSession.host} now has its name. Allow it only if that computer is yours.`,
      allow: () => getState().joinSession(movedSession),
      decline: () => getState().declineMovedSession(movedSession),
    }
  );
}

function ConsentCard({ request }: { request: ConsentRequest }): ReactElement {
  return (
    <View role="alert" style={[cardStyles.outline, styles.card]}>
      <View style={styles.row}>
        <IconTile icon="lan-connect" hue={palette.accent} />
        <View style={styles.fill}>
          <AppText variant="heading">{request.title}</AppText>
          <AppText color={palette.textSecondary}>{request.message}</AppText>
        </View>
      </View>
      <View style={styles.row}>
        <ActionButton
          label="Decline"
          variant="tonal"
          style={styles.fill}
          onPress={request.decline}
        />
        <ActionButton label="Allow" variant="primary" style={styles.fill} onPress={request.allow} />
      </View>
    </View>
  );
}

/** Lets touches through, so it can neither block a control nor be answered by accident. */
function PassiveNotice({ request }: { request: ConsentRequest }): ReactElement {
  return (
    <View role="status" style={[cardStyles.outline, styles.row, styles.pill]}>
      <Icon name="lan-connect" size={18} color={palette.accent} />
      <AppText variant="label" style={styles.pillText}>
        {`${request.title}. Answer in Connections.`}
      </AppText>
    </View>
  );
}

/** Asks for consent before MIDI is exchanged with an unknown computer. It is never modal. */
export function InvitationPrompt(): ReactElement | null {
  const request = useConsentRequest();
  const isSurfaceShown = useIsSurfaceShown();
  const insets = useSafeAreaInsets();
  const margins = useScreenMargins();
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  useAnnouncement(request?.title);
  if (!request) return null;
  // On a phone the notice spans the width, so it goes above the surface's bottom row of buttons.
  const bottomOffset = isNarrow ? sizes.touchTarget + spacing.xl : spacing.sm;
  const position = isSurfaceShown
    ? { bottom: insets.bottom + bottomOffset }
    : { top: insets.top + spacing.sm };
  return (
    <View style={[styles.overlay, margins, position]}>
      <ChromeTextScale>
        {isSurfaceShown ? <PassiveNotice request={request} /> : <ConsentCard request={request} />}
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
