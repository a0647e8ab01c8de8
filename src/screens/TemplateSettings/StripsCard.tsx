import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SwitchRow } from '@/components/fields/SwitchRow';
import {
  getDawSettings,
  setSixteenStrips,
  updateDawState,
} from '@/core/controllers/daw/dawSettings';
import { EXTENDER_DESTINATION_ID } from '@/core/document/destinations/destinations';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { MAX_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import { PortSelect } from '@/screens/Connections/Devices/PortSelect';
import { usePortSelection } from '@/screens/Connections/Ports/usePortSelection';
import { spacing } from '@/theme/tokens';

interface StripsCardProps {
  document: ControllerDocument;
  isDisabled: boolean;
  onEdit: (edit: (latest: ControllerDocument) => ControllerDocument) => void;
}

function SecondPortFields({ controller }: { controller: Controller }): ReactElement {
  const selection = usePortSelection(controller, EXTENDER_DESTINATION_ID);
  return (
    <>
      <PortSelect label="Second output" role="midiOut" selection={selection} />
      <PortSelect label="Second input" role="midiIn" selection={selection} />
    </>
  );
}

/** A surface either has 16 strips or extends another one, so each switch turns the other off. */
export function StripsCard({ document, isDisabled, onEdit }: StripsCardProps): ReactElement {
  const { stripCount, isExtender, isSecondUnitLeft } = getDawSettings(document);
  const hasSixteenStrips = stripCount === MAX_STRIP_COUNT;
  return (
    <OutlinedCard title="Strips" icon="view-column-outline">
      <View style={styles.fields}>
        <SwitchRow
          title="16 strips"
          subtitle="Eight more on this surface, over a second MIDI port"
          feature="sixteenStrips"
          value={hasSixteenStrips}
          isDisabled={isDisabled}
          onChange={(isEnabled) =>
            onEdit((latest) =>
              updateDawState(setSixteenStrips(latest, isEnabled), { isExtender: false })
            )
          }
        />
        {hasSixteenStrips && (
          <>
            <SecondPortFields controller={document.controller} />
            <SwitchRow
              title="Second port on the left"
              subtitle="Turn this on if the two halves are swapped"
              value={isSecondUnitLeft}
              isDisabled={isDisabled}
              onChange={(isLeft) =>
                onEdit((latest) => updateDawState(latest, { isSecondUnitLeft: isLeft }))
              }
            />
          </>
        )}
        <SwitchRow
          title="Extender"
          subtitle="Add eight strips to a surface on another device, without transport or master"
          hasDivider
          value={isExtender}
          isDisabled={isDisabled}
          onChange={(isEnabled) =>
            onEdit((latest) =>
              updateDawState(setSixteenStrips(latest, false), { isExtender: isEnabled })
            )
          }
        />
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
