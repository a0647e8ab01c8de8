import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { LearnNotice } from '@/components/eventEditor/LearnNotice';
import { formStyles } from '@/components/liveForm/FieldRow';
import { EmptyState } from '@/components/notices/EmptyState';
import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { formatCount } from '@/core/common/formatCount';
import { addTurnedModules } from '@/core/editor/turning/addTurnedModules';
import type { TurnedParameter } from '@/core/editor/learn/TurnedParameter';
import { MAX_TURNED_PARAMETER_COUNT } from '@/core/editor/turning/parameterLearner';
import { useToast } from '@/hooks/useToast';
import { useWorkspace } from '../workspace';
import { TurnedParameterCard } from './TurnedParameterCard';
import { useTurning } from './useTurning';

function describeProgress(count: number): string {
  if (count >= MAX_TURNED_PARAMETER_COUNT) return 'The list is full. Add these, then start again.';
  return count === 0 ? 'One module for each knob' : 'Turn the next knob from end to end';
}

export function TurningSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { controllerId, runEdit, updateView, getState } = useWorkspace();
  const showToast = useToast();
  const { parameters, activeId, removeParameter } = useTurning(controllerId);
  const [labels, setLabels] = useState<Record<number, string>>({});
  const [isConfirming, setIsConfirming] = useState(false);
  const listRef = useRef<FlatList<TurnedParameter>>(null);
  const countText = formatCount(parameters.length, 'control');

  const renameParameter = useCallback(
    (id: number, label: string) => setLabels((previous) => ({ ...previous, [id]: label })),
    []
  );

  // The newest is on top, where the keyboard does not cover its name.
  const newestId = parameters.at(-1)?.id;
  useEffect(() => {
    if (!Keyboard.isVisible()) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestId]);

  function addModules(): void {
    const namedParameters = parameters.map((parameter) => ({
      parameter,
      label: labels[parameter.id] ?? '',
    }));
    runEdit(addTurnedModules(getState().page.id, namedParameters), {
      onApplied(addedIds) {
        updateView({ pageId: addedIds?.[0], selectedIds: [] });
        onClose();
        showToast(`Added ${countText}.`);
      },
    });
  }

  return (
    <>
      <ModalSheet
        isVisible
        title="Build by turning"
        subtitle={describeProgress(parameters.length)}
        placement="side"
        maxWidth={460}
        isScrollable={false}
        onClose={() => (parameters.length > 0 ? setIsConfirming(true) : onClose())}
        footer={
          <ActionButton
            label={parameters.length > 0 ? `Add ${countText}` : 'Add controls'}
            variant="primary"
            isDisabled={parameters.length === 0}
            style={formStyles.cell}
            // The sheet closes, so the second tap of a double tap would reach the Editor.
            isDestructive
            onPress={addModules}
          />
        }
      >
        <FlatList
          ref={listRef}
          data={[...parameters].reverse()}
          keyExtractor={({ id }) => String(id)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[formStyles.column, styles.content]}
          ListHeaderComponent={<LearnNotice controllerId={controllerId} protocol="midi" />}
          ListEmptyComponent={
            <EmptyState
              icon="knob"
              title="Turn a knob on your synthesizer"
              message="Go from one end to the other, then take the next. If nothing appears, let the synthesizer send its edits as CC, NRPN or SysEx."
            />
          }
          renderItem={({ item, index }) => (
            <TurnedParameterCard
              parameter={item}
              ordinal={parameters.length - index}
              label={labels[item.id] ?? ''}
              isActive={item.id === activeId}
              onRename={renameParameter}
              onRemove={removeParameter}
            />
          )}
        />
      </ModalSheet>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Discard ${countText}?`}
        message="Nothing has been added to your page yet."
        confirmLabel="Discard"
        cancelLabel="Keep turning"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
