import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { cardStyles } from '@/components/common/OutlinedCard';
import { palette, spacing } from '@/theme/tokens';
import { StepColumns } from './StepColumns';
import { type Transport, TRANSPORTS } from './transports';

export function ChooseStep({
  onChoose,
}: {
  onChoose: (transport: Transport) => void;
}): ReactElement {
  return (
    <StepColumns>
      {TRANSPORTS.map(({ transport, title, description, icon }) => (
        <ListRow
          key={transport}
          title={title}
          subtitle={description}
          leading={<IconTile icon={icon} hue={palette.accent} size={52} />}
          style={[cardStyles.outline, styles.option]}
          onPress={() => onChoose(transport)}
        />
      ))}
    </StepColumns>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
});
