import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { EmptyState } from '@/components/notices/EmptyState';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { StepList } from '@/components/common/StepList';
import type { MobilePlatform } from '@/content/guides/Guide';
import { findGuide } from '@/content/guides/guideCatalog';
import { useAppContext } from '@/hooks/useAppContext';
import type { StackScreenProps } from '@/routes/routes';
import { palette } from '@/theme/tokens';
import { GUIDE_CATEGORIES } from './GuideGroup';
import { GuideNextStep } from './GuideNextStep';
import { OnlineLinks } from './OnlineLinks';

const PLATFORM_OPTIONS: ChoiceOption<MobilePlatform>[] = [
  { value: 'ios', label: 'iPad or iPhone' },
  { value: 'android', label: 'Android' },
];

export function GuideScreen({ route, navigation }: StackScreenProps<'Guide'>): ReactElement {
  const { device } = useAppContext().services;
  const [platform, setPlatform] = useState(device.platform);
  const guide = findGuide(route.params.guideId);

  if (!guide) {
    return (
      <ScreenFrame title="Guides" hasBackButton>
        <EmptyState
          icon="book-search-outline"
          title="This guide does not exist"
          message="Search the guides for your DAW or your connection."
          action={{
            label: 'Show all guides',
            onPress: () => navigation.popTo('Tabs', { screen: 'Guides' }),
          }}
        />
      </ScreenFrame>
    );
  }

  const sections = guide.sections.filter((section) => (section.platform ?? platform) === platform);
  return (
    <ScreenFrame
      title={guide.title}
      subtitle={GUIDE_CATEGORIES[guide.category].title}
      hasBackButton
      maxContentWidth={720}
    >
      <AppText color={palette.textSecondary}>{guide.summary}</AppText>
      {guide.sections.some((section) => section.platform) && (
        <SegmentedControl
          label="Your device"
          options={PLATFORM_OPTIONS}
          value={platform}
          onChange={setPlatform}
        />
      )}
      {sections.map(({ title, steps }) => (
        <OutlinedCard key={title} title={title}>
          <StepList steps={steps} />
        </OutlinedCard>
      ))}
      {guide.tips.map((tip) => (
        <NoticeBanner key={tip} icon="lightbulb-on-outline" message={tip} />
      ))}
      {route.params.showsNextStep && <GuideNextStep guide={guide} />}
      {guide.links.length > 0 && <OnlineLinks links={guide.links} />}
    </ScreenFrame>
  );
}
