import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { ImportProgress } from './ImportProgress';
import { PlanLimitNotice } from './PlanLimitNotice';
import { useAddToLibrary } from './useAddToLibrary';

interface ReviewFrameProps {
  title: string;
  subtitle: string;
  /** What "Add to library" adds. Without controllers, that button is disabled. */
  file: ControllerFile;
  isBusy?: boolean;
  onPickFile: () => void;
  children: ReactNode;
}

/** The screen around a preview: the plan's limit and the buttons. */
export function ReviewFrame({
  title,
  subtitle,
  file,
  isBusy = false,
  onPickFile,
  children,
}: ReviewFrameProps): ReactElement {
  const { isAdding, percent, addToLibrary, cancelAdding } = useAddToLibrary();
  const { sizeClass } = useLayoutSize();
  const isShort = sizeClass === 'compactLandscape';
  if (percent !== undefined) {
    return (
      <ScreenFrame title={title} subtitle={subtitle} hasBackButton>
        <ImportProgress title="Adding to your library" percent={percent} onCancel={cancelAdding} />
      </ScreenFrame>
    );
  }
  const buttons = (
    <>
      <ActionButton label="Other file" onPress={onPickFile} />
      <ActionButton
        label="Add to library"
        variant="primary"
        leavesScreen
        isBusy={isAdding || isBusy}
        isDisabled={file.entries.length === 0}
        style={sizeClass === 'compactPortrait' && styles.fill}
        onPress={() => void addToLibrary(file)}
      />
    </>
  );
  return (
    <ScreenFrame
      title={title}
      subtitle={subtitle}
      hasBackButton
      actions={isShort && buttons}
      footer={!isShort && buttons}
    >
      {!isAdding && <PlanLimitNotice addedCount={file.entries.length} />}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
