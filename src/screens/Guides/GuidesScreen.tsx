import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardColumns } from '@/components/layout/CardColumns';
import { EmptyState } from '@/components/notices/EmptyState';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SearchField } from '@/components/fields/SearchField';
import type { GuideCategory } from '@/content/guides/Guide';
import { searchGuides } from '@/content/guides/guideCatalog';
import { TUTORIAL_LINKS } from '@/content/guides/guideLinks';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { GuideGroup } from './GuideGroup';
import { OnlineLinks } from './OnlineLinks';

export function GuidesScreen(): ReactElement {
  const { sizeClass } = useLayoutSize();
  const [query, setQuery] = useState('');
  const guides = searchGuides(query);
  const isNarrow = sizeClass === 'compactPortrait';
  const renderGroups = (categories: GuideCategory[]): ReactElement[] =>
    categories.map((category) => <GuideGroup key={category} category={category} guides={guides} />);
  const searchField = (
    <SearchField
      label="Search guides"
      value={query}
      style={!isNarrow && styles.headerSearch}
      onChange={setQuery}
    />
  );

  return (
    <ScreenFrame
      title="Guides"
      subtitle={sizeClass === 'regular' ? 'Step by step, and always available offline' : undefined}
      actions={!isNarrow && searchField}
    >
      {isNarrow && searchField}
      {query.trim() === '' ? (
        <CardColumns
          start={renderGroups(['basics', 'connection', 'grid'])}
          end={
            <>
              {renderGroups(['daw', 'scoring'])}
              <OnlineLinks links={TUTORIAL_LINKS} />
            </>
          }
        />
      ) : (
        renderGroups(['connection', 'daw', 'grid', 'scoring', 'basics'])
      )}
      {guides.length === 0 && (
        <EmptyState
          icon="book-search-outline"
          title="No guide matches"
          message="Try the name of your DAW, or a word such as USB, network or OSC."
          secondaryAction={{ label: 'Show all guides', onPress: () => setQuery('') }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ headerSearch: { width: 300 } });
