import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { ControllerType } from '@/core/document/documentSchema';
import { LayoutPicker } from './LayoutPicker';
import { TemplatePicker } from './TemplatePicker';
import { TypePicker } from './TypePicker';
import { useCreateController } from './useCreateController';

const HEADINGS = {
  type: { title: 'New controller', subtitle: 'What do you want to control?' },
  modular: { title: 'Choose a layout', subtitle: 'You can change everything later.' },
  daw: { title: 'Choose your DAW', subtitle: 'It sets the button labels and the cheat sheet.' },
};

export function NewControllerScreen(): ReactElement {
  const createController = useCreateController();
  const [step, setStep] = useState<keyof typeof HEADINGS>('type');

  useFocusEffect(
    useCallback(() => {
      if (step === 'type') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep('type');
        return true;
      });
      return () => subscription.remove();
    }, [step])
  );

  function selectType(type: ControllerType): void {
    if (type === 'grid') createController({ type, name: 'Grid Launcher' });
    else setStep(type);
  }

  return (
    <ScreenFrame
      // Each step starts scrolled to its top.
      key={step}
      {...HEADINGS[step]}
      hasBackButton
      onBack={step === 'type' ? undefined : () => setStep('type')}
    >
      {step === 'type' && <TypePicker onSelect={selectType} />}
      {step === 'modular' && <LayoutPicker onSelect={createController} />}
      {step === 'daw' && <TemplatePicker onSelect={createController} />}
    </ScreenFrame>
  );
}
