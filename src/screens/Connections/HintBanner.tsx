import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';
import type { ConnectionHint } from './connectionHints';

export function HintBanner({ hint }: { hint: ConnectionHint }): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useAppContext().services;
  const actions = {
    settings: { label: 'Open Settings', onPress: () => void device.openSettings() },
    guide: {
      label: 'Troubleshoot',
      onPress: () => navigation.navigate('Guide', { guideId: 'troubleshooting' }),
    },
  };
  return (
    <NoticeBanner
      tone="warning"
      title={hint.title}
      message={hint.message}
      action={hint.remedy && actions[hint.remedy]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
