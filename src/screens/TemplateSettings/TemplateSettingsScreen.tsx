import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardColumns } from '@/components/layout/CardColumns';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SelectField } from '@/components/fields/SelectField';
import { StepList } from '@/components/common/StepList';
import { ControllerLoader } from '@/components/ControllerLoader';
import { ControllerThumbnail } from '@/components/ControllerThumbnail/ControllerThumbnail';
import { ThemeField } from '@/components/ThemeField';
import { DAW_TEMPLATES } from '@/core/controllers/daw/dawTemplates';
import type { DawState } from '@/core/document/dawStateSchema';
import type { MackieModel } from '@/core/protocols/mackie/protocol';
import type { ControllerDocument } from '@/core/document/documentSchema';
import {
  changeDawTemplate,
  getDawSettings,
  getHostName,
  listSetupSteps,
  updateDawState,
} from '@/core/controllers/daw/dawSettings';
import { FEATURES } from '@/core/document/plans/features';
import { getTemplateFeature } from '@/core/document/plans/requiredFeatures';
import { useAppStore } from '@/hooks/useAppContext';
import { useLockedFeatures } from '@/hooks/useFeature';
import { useUpgrade } from '@/hooks/useUpgrade';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { StackScreenProps } from '@/routes/routes';
import { palette, spacing } from '@/theme/tokens';
import { CustomButtonsCard } from './CustomButtonsCard';
import { StripsCard } from './StripsCard';

const TEMPLATE_OPTIONS = DAW_TEMPLATES.map(({ id, name }) => ({
  value: id,
  label: name,
  feature: getTemplateFeature(id),
}));

const MODEL_OPTIONS: ChoiceOption<MackieModel>[] = [
  { value: 'mackieControl', label: 'Mackie Control', description: 'Works with every DAW' },
  { value: 'logicControl', label: 'Logic Control', description: 'For Logic Pro' },
];

function TemplateSettingsForm({ document }: { document: ControllerDocument }): ReactElement {
  const { id, name } = document.controller;
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  const openUpgrade = useUpgrade();
  const [lockedFeature] = useLockedFeatures(id);
  const isDisabled = lockedFeature !== undefined;
  const isRegular = useLayoutSize().sizeClass === 'regular';
  const settings = getDawSettings(document);

  // The storage banner reports a failed write and offers Retry.
  const editDocument = (edit: (latest: ControllerDocument) => ControllerDocument): void =>
    void updateDocument(id, edit);
  const editDawState = (changes: Partial<DawState>): void =>
    editDocument((latest) => updateDawState(latest, changes));

  const surfaceCard = (
    <OutlinedCard title="Surface" icon="tune-vertical">
      <View style={styles.fields}>
        <SelectField
          label="Template"
          hint="The same button can do something else in each DAW, so choose the one you use."
          options={TEMPLATE_OPTIONS}
          value={settings.template.id}
          isDisabled={isDisabled}
          onChange={(templateId) => editDocument((latest) => changeDawTemplate(latest, templateId))}
        />
        {settings.protocolId === 'mackie' && (
          <SelectField
            label="Device ID"
            hint="What your DAW sees. Change it if the DAW doesn’t recognize the surface."
            options={MODEL_OPTIONS}
            value={settings.model}
            isDisabled={isDisabled}
            onChange={(model) => editDawState({ model })}
          />
        )}
        <ThemeField controller={document.controller} isDisabled={isDisabled} />
      </View>
    </OutlinedCard>
  );

  return (
    <ScreenFrame title="Template Settings" subtitle={name} hasBackButton>
      {lockedFeature && (
        <NoticeBanner
          tone="accent"
          icon="lock"
          title="This controller is play-only"
          message={`It uses a feature that your plan doesn’t include: ${FEATURES[lockedFeature].title}.`}
          action={{ label: 'See plans', onPress: () => openUpgrade(lockedFeature) }}
        />
      )}
      <CardColumns
        start={
          <>
            {surfaceCard}
            <StripsCard document={document} isDisabled={isDisabled} onEdit={editDocument} />
            <CustomButtonsCard
              document={document}
              onResetAll={() => editDawState({ customButtons: {} })}
            />
          </>
        }
        end={
          <>
            {isRegular && (
              <OutlinedCard style={styles.preview}>
                <ControllerThumbnail controller={document.controller} />
              </OutlinedCard>
            )}
            <OutlinedCard title={`Set up ${getHostName(settings)}`} icon="format-list-numbered">
              <StepList steps={listSetupSteps(settings)} />
            </OutlinedCard>
          </>
        }
      />
    </ScreenFrame>
  );
}

export function TemplateSettingsScreen({
  route,
}: StackScreenProps<'TemplateSettings'>): ReactElement {
  return (
    <ControllerLoader controllerId={route.params.controllerId}>
      {({ document }) => <TemplateSettingsForm document={document} />}
    </ControllerLoader>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  preview: { height: 260, padding: spacing.sm, backgroundColor: palette.surfaceSunken },
});
