import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { listSelectionLinks } from '@/core/editor/moduleLinks';
import { useWorkspace, useWorkspaceState } from '../../workspace';

const MAX_LISTED_COUNT = 32;

/** The modules of every page that a module acts on, or that act on it. A row selects that module. */
export function LinkList({ moduleId }: { moduleId: string }): ReactElement | null {
  const { updateView } = useWorkspace();
  const pages = useWorkspaceState(({ layout }) => layout.pages);
  const links = useMemo(
    () =>
      listSelectionLinks(
        pages.flatMap(({ modules }) => modules),
        [moduleId]
      ),
    [pages, moduleId]
  );
  if (links.length === 0) return null;
  return (
    <View>
      <SectionHeader title={`Links · ${links.length}`} />
      {links.slice(0, MAX_LISTED_COUNT).map(({ source, target }, index) => {
        const isOutgoing = source.id === moduleId;
        const other = isOutgoing ? target : source;
        const page = pages.find(({ modules }) => modules.includes(other));
        return (
          <ListRow
            key={index}
            title={`${isOutgoing ? 'To' : 'From'} ${getModuleName(other)}`}
            subtitle={pages.length > 1 ? page?.name : undefined}
            icon={isOutgoing ? 'ray-start-arrow' : 'ray-end-arrow'}
            hasDivider={index > 0}
            onPress={() => updateView({ pageId: page?.id, selectedIds: [other.id] })}
          />
        );
      })}
    </View>
  );
}
