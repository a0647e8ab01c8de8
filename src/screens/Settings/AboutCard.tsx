import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { type LegalNotice, PRIVACY_NOTICE, TRADEMARK_NOTICE } from '@/content/legalNotices';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { palette, spacing } from '@/theme/tokens';

export function AboutCard(): ReactElement {
  const { appVersion } = useAppContext().services.device;
  const navigation = useAppNavigation();
  const [notice, setNotice] = useState<LegalNotice>();
  return (
    <OutlinedCard
      title="About Faderloom"
      icon="information-outline"
      accessory={
        <AppText variant="label" color={palette.textSecondary}>{`Version ${appVersion}`}</AppText>
      }
      style={styles.card}
    >
      <ListRow
        title={PRIVACY_NOTICE.title}
        subtitle="No account, no analytics, no data collected"
        hasDivider
        onPress={() => setNotice(PRIVACY_NOTICE)}
      />
      <ListRow
        title="Open-source licenses"
        hasDivider
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListRow
        title={TRADEMARK_NOTICE.title}
        hasDivider
        onPress={() => setNotice(TRADEMARK_NOTICE)}
      />
      {notice && (
        <ModalSheet isVisible title={notice.title} onClose={() => setNotice(undefined)}>
          {notice.paragraphs.map((paragraph) => (
            <AppText key={paragraph} color={palette.textSecondary}>
              {paragraph}
            </AppText>
          ))}
        </ModalSheet>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
