import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { formatCount } from '@/core/common/formatCount';
import type { ImportSource } from '@/core/importers/importSource';

interface SectionsRowProps {
  source: ImportSource;
  excludedSections: readonly number[];
  onChange: (excludedSections: number[]) => void;
}

/** Opens a sheet in which the user chooses a chart's sections, or the pages of a layout or template. */
export function SectionsRow({
  source: { sections, itemNoun },
  excludedSections,
  onChange,
}: SectionsRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = itemNoun === 'control' || itemNoun === 'articulation' ? 'Pages' : 'Sections';
  const summary = `${sections.length - excludedSections.length} of ${sections.length} chosen`;
  const isComplete = excludedSections.length === 0;
  return (
    <>
      <ListRow title={title} subtitle={summary} hasDivider onPress={() => setIsOpen(true)} />
      <ModalSheet
        isVisible={isOpen}
        title={title}
        subtitle={summary}
        placement="side"
        isScrollable={false}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <ActionButton
              label={isComplete ? 'Choose none' : 'Choose all'}
              style={styles.button}
              onPress={() => onChange(isComplete ? [...sections.keys()] : [])}
            />
            <ActionButton
              label="Done"
              variant="primary"
              style={styles.button}
              onPress={() => setIsOpen(false)}
            />
          </>
        }
      >
        <FlatList
          data={sections}
          extraData={excludedSections}
          initialNumToRender={16}
          renderItem={({ item, index }) => (
            <SwitchRow
              title={item.name}
              subtitle={formatCount(item.itemCount, itemNoun)}
              hasDivider={index > 0}
              value={!excludedSections.includes(index)}
              onChange={(isChosen) =>
                onChange(
                  isChosen
                    ? excludedSections.filter((other) => other !== index)
                    : [...excludedSections, index]
                )
              }
            />
          )}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
