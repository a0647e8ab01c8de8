import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { LockBadge } from '@/components/common/LockBadge';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { getButtonName } from '@/core/controllers/daw/buttonMap';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { type ButtonId, listButtonEntries } from '@/core/protocols/dawSurface/buttonIds';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette } from '@/theme/tokens';
import { CustomButtonSheet } from '@/screens/Daw/CustomButtonSheet';

interface CustomButtonsCardProps {
  document: ControllerDocument;
  onResetAll: () => void;
}

export function CustomButtonsCard({ document, onResetAll }: CustomButtonsCardProps): ReactElement {
  const requireFeature = useFeatureGate();
  const { template, customButtons } = getDawSettings(document);
  const entries = listButtonEntries(customButtons);
  const [editedId, setEditedId] = useState<ButtonId>();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <OutlinedCard
      title="Custom buttons"
      icon="pencil-outline"
      accessory={<LockBadge feature="customDawButtons" />}
    >
      {entries.map(([id, { label, color }]) => (
        <ListRow
          key={id}
          title={label}
          subtitle={`In place of ${getButtonName(template, id)}`}
          leading={<Icon name="square-rounded" color={color} />}
          hasDivider
          onPress={() => requireFeature('customDawButtons', () => setEditedId(id))}
        />
      ))}
      {entries.length === 0 ? (
        <AppText color={palette.textSecondary}>
          Choose Customize on the surface, then tap a button to give it your own label, color and
          events.
        </AppText>
      ) : (
        <ActionButton
          label="Reset all to template"
          variant="secondary"
          onPress={() => requireFeature('customDawButtons', () => setIsConfirmingReset(true))}
        />
      )}
      {editedId !== undefined && (
        <CustomButtonSheet
          document={document}
          buttonId={editedId}
          onClose={() => setEditedId(undefined)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingReset}
        title="Reset all custom buttons?"
        message={`Each returns to its function in the ${template.name} template. This cannot be undone.`}
        confirmLabel="Reset all"
        isDestructive
        onConfirm={() => {
          setIsConfirmingReset(false);
          onResetAll();
        }}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </OutlinedCard>
  );
}
