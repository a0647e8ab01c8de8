import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import type { GuideLink } from '@/content/guides/Guide';
import { useAppContext } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { palette, spacing } from '@/theme/tokens';

/** Links that open in the system browser, with a notice while the device is offline. */
export function OnlineLinks({ links }: { links: readonly GuideLink[] }): ReactElement {
  const { device } = useAppContext().services;
  const showToast = useToast();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => device.watchOnline(setIsOnline), [device]);

  function openLink(url: string): void {
    device
      .openUrl(url)
      .catch(() => showToast('No browser could open the link.', { tone: 'error' }));
  }

  return (
    <OutlinedCard title="Videos and tutorials" icon="play-circle-outline" style={styles.card}>
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          icon="wifi-off"
          title="You’re offline"
          message="Videos and tutorials need the internet. The guides work without it."
          style={styles.notice}
        />
      )}
      {links.map(({ title, source, kind, url }) => (
        <ListRow
          key={url}
          role="link"
          title={title}
          subtitle={source}
          icon={kind === 'video' ? 'play-box-outline' : 'text-box-outline'}
          hasDivider
          isDisabled={!isOnline}
          trailing={<Icon name="open-in-new" size={18} color={palette.textTertiary} />}
          onPress={() => openLink(url)}
        />
      ))}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  notice: { marginBottom: 12 },
});
