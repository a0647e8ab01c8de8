import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SelectField } from '@/components/fields/SelectField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { PanelTexture } from '@/core/moduleKinds/moduleSchema';
import { useAppContext } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { type ModuleFieldsProps, useModuleForm } from './useModuleForm';

const TEXTURE_EFFECT = { blur: 0, tint: 15 };
/** The controls' labels are light, so a photo starts out darkened. */
const IMAGE_EFFECT = { blur: 0, tint: 70 };

const TEXTURE_OPTIONS: ChoiceOption<PanelTexture | undefined>[] = [
  { value: undefined, label: 'None' },
  { value: 'brushedMetal', label: 'Brushed metal', feature: 'backgrounds' },
  { value: 'carbon', label: 'Carbon', feature: 'backgrounds' },
  { value: 'wood', label: 'Wood', feature: 'backgrounds' },
  { value: 'grain', label: 'Grain', feature: 'backgrounds' },
  { value: 'perforated', label: 'Perforated', feature: 'backgrounds' },
];

/** A panel has a texture, an image or neither. */
export function BackgroundFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { images } = useAppContext().services;
  const requireFeature = useFeatureGate();
  const [isPicking, setIsPicking] = useState(false);
  const [imageError, setImageError] = useState<string>();
  const { texture, imageUri, effect } = form.values;
  const shownEffect = effect ?? { blur: 0, tint: 0 };

  function setBackground(nextTexture?: PanelTexture, nextImageUri?: string): void {
    setImageError(undefined);
    const isSameKind = Boolean(nextImageUri) === Boolean(imageUri);
    const defaultEffect = nextImageUri ? IMAGE_EFFECT : TEXTURE_EFFECT;
    const nextEffect = isSameKind ? (effect ?? defaultEffect) : defaultEffect;
    form.setValues({
      texture: nextTexture,
      imageUri: nextImageUri,
      effect: (nextTexture ?? nextImageUri) ? nextEffect : undefined,
    });
  }

  async function pickImage(): Promise<void> {
    setIsPicking(true);
    try {
      const pickedUri = await images.pickImage();
      if (pickedUri !== undefined) setBackground(undefined, pickedUri);
    } catch {
      setImageError('This image could not be read or stored. Choose another.');
    } finally {
      setIsPicking(false);
    }
  }

  return (
    <>
      <SectionHeader title="Background" />
      <SelectField
        label="Texture"
        feature="backgrounds"
        options={TEXTURE_OPTIONS}
        value={texture}
        onChange={(next) => setBackground(next, next ? undefined : imageUri)}
      />
      <FieldFrame error={imageError}>
        <FieldRow largeTextColumnCount={1}>
          <ActionButton
            label={imageUri ? 'Replace image' : 'Choose an image'}
            icon="image-outline"
            feature="backgrounds"
            isBusy={isPicking}
            style={formStyles.cell}
            onPress={() => requireFeature('backgrounds', () => void pickImage())}
          />
          {imageUri && (
            <ActionButton
              label="Remove"
              aria-label="Remove image"
              isDestructive
              onPress={() => setBackground()}
            />
          )}
        </FieldRow>
      </FieldFrame>
      {(texture ?? imageUri) && (
        <FieldRow>
          {(['blur', 'tint'] as const).map((key) => (
            <BufferedNumberField
              key={key}
              label={key === 'blur' ? 'Blur, 0 to 40' : 'Tint in %'}
              style={formStyles.cell}
              {...form.bindValue(`effect.${key}`, shownEffect[key], (value) => ({
                effect: { ...shownEffect, [key]: value },
              }))}
            />
          ))}
        </FieldRow>
      )}
    </>
  );
}
