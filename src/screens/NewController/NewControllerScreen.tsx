import { useFocusEffect } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { ControllerType } from '@/core/document/documentSchema';
import { LayoutPicker } from './LayoutPicker';
import { TemplatePicker } from './TemplatePicker';
import { TypePicker } from './TypePicker';
import { type ControllerChoice, useCreateController } from './useCreateController';

interface PickerStep {
  title: string;
  subtitle: string;
  Picker: ComponentType<{ onSelect: (choice: ControllerChoice) => void }>;
}

/** What follows the choice of a type: a second step, or a new controller with `name`. */
const NEXT_STEPS: Record<ControllerType, PickerStep | { name: string }> = {
  modular: {
    title: 'Choose a layout',
    subtitle: 'You can change everything later.',
    Picker: LayoutPicker,
  },
  daw: {
    title: 'Choose your DAW',
    subtitle: 'It sets the button labels and the cheat sheet.',
    Picker: TemplatePicker,
  },
  grid: { name: 'Grid Launcher' },
};

export function NewControllerScreen(): ReactElement {
  const createController = useCreateController();
  const [step, setStep] = useState<PickerStep>();

  useFocusEffect(
    useCallback(() => {
      if (!step) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [step])
  );

  function selectType(type: ControllerType): void {
    const nextStep = NEXT_STEPS[type];
    if ('Picker' in nextStep) setStep(nextStep);
    else createController({ type, name: nextStep.name });
  }

  return (
    <ScreenFrame
      // Each step starts scrolled to its top.
      key={step?.title}
      title={step?.title ?? 'New controller'}
      subtitle={step?.subtitle ?? 'What do you want to control?'}
      hasBackButton
      onBack={step && (() => setStep(undefined))}
    >
      {step ? <step.Picker onSelect={createController} /> : <TypePicker onSelect={selectType} />}
    </ScreenFrame>
  );
}
