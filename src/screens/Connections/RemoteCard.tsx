import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { formatCount } from '@/core/common/formatCount';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import type { Controller } from '@/core/document/documentSchema';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/tokens';

/** Opens Remote. Renders nothing for a controller that has no actions. */
export function RemoteCard({ controller }: { controller: Controller }): ReactElement | null {
  const navigation = useAppNavigation();
  const { id, type, remoteMappings = [] } = controller;
  if (!CONTROLLER_TYPES[type].hasEvents) return null;
  return (
    <OutlinedCard style={styles.card}>
      <ListRow
        title="Remote"
        subtitle={
          remoteMappings.length > 0
            ? formatCount(remoteMappings.length, 'mapping')
            : 'Run actions from a pedal or key'
        }
        icon="remote"
        feature="remoteMappings"
        onPress={() => navigation.navigate('Remote', { controllerId: id })}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
