import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { SetupProgress } from '@/components/common/SetupProgress';
import { StepList } from '@/components/common/StepList';
import { TextField } from '@/components/fields/TextField';
import { formStyles } from '@/components/liveForm/FieldRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import {
  LIVE_ADDRESS_HINT,
  LIVE_DIFFERENCES,
  LIVE_INSTALL_STEPS,
  LIVE_PORT_NOTE,
} from '@/content/guides/liveSessionGuide';
import { selectLaunchpadHost, selectLiveHost } from '@/core/controllers/grid/live/hostChoice';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import { getOscDestination } from '@/core/document/destinations/destinations';
import { hostTextSchema } from '@/core/document/destinations/hostText';
import { useAppStore } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette } from '@/theme/tokens';
import { LiveTestStep } from './LiveTestStep';

const STEPS = ['About', 'Install', 'Address', 'Test'] as const;
const NEXT_LABELS = { About: 'Next', Install: 'Next', Address: 'Connect', Test: 'Done' };
const addressFormSchema = z.object({ address: hostTextSchema });

interface LiveSetupSheetProps {
  session: LiveSession;
  /** The controller's host is Live, and not the Launchpad emulation. */
  isLive: boolean;
  onClose: () => void;
}

/**
 * The controller changes its host when the address is submitted. Closing the sheet while Live does
 * not answer undoes that change; Done keeps it.
 */
export function LiveSetupSheet({ session, isLive, onClose }: LiveSetupSheetProps): ReactElement {
  const { controller } = useSurfacePane();
  const savedHost = getOscDestination(controller)?.oscHost;
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  const requireFeature = useFeatureGate();
  const [wasInitiallyLive] = useState(isLive);
  const [stepIndex, setStepIndex] = useState(
    savedHost === undefined ? 0 : STEPS.indexOf('Address')
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: savedHost ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'address' });
  const step = STEPS[stepIndex] ?? 'Test';

  // A failed write keeps the change in memory, and the storage banner offers Retry.
  const submitAddress = handleSubmit(({ address: { host, port } }) => {
    // The plan can have been refunded since the sheet opened.
    requireFeature(isLive ? undefined : 'liveSession', () => {
      void updateDocument(controller.id, (document) => selectLiveHost(document, host, port));
      setStepIndex(STEPS.indexOf('Test'));
    });
  });

  function cancelSetup(): void {
    if (isLive && !wasInitiallyLive && session.getSnapshot().connection !== 'connected') {
      void updateDocument(controller.id, selectLaunchpadHost);
    }
    onClose();
  }

  function finishStep(): void {
    if (step === 'Test') onClose();
    else if (step === 'Address') void submitAddress();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <ModalSheet
      isVisible
      title="Clip names from Live"
      onClose={cancelSetup}
      footer={
        <>
          {stepIndex > 0 && (
            <ActionButton
              label="Previous"
              variant="secondary"
              style={formStyles.cell}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
          <ActionButton
            label={NEXT_LABELS[step]}
            variant="primary"
            style={formStyles.cell}
            onPress={finishStep}
          />
        </>
      }
    >
      <SetupProgress labels={STEPS} stepIndex={stepIndex} />
      {step === 'About' && (
        <>
          <AppText>
            See the names, colors and progress of your clips, over the network, through the free
            AbletonOSC script. This differs from the Launchpad mode:
          </AppText>
          {LIVE_DIFFERENCES.map(({ icon, title, detail }) => (
            <ListRow key={title} icon={icon} title={title} subtitle={detail} />
          ))}
        </>
      )}
      {step === 'Install' && <StepList steps={LIVE_INSTALL_STEPS} />}
      {step === 'Address' && (
        <>
          <TextField
            {...field}
            label="Computer’s address"
            placeholder="192.168.1.20"
            hint={LIVE_ADDRESS_HINT}
            error={fieldState.error?.message}
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={finishStep}
          />
          <AppText color={palette.textSecondary}>{LIVE_PORT_NOTE}</AppText>
        </>
      )}
      {step === 'Test' && <LiveTestStep session={session} />}
    </ModalSheet>
  );
}
