export type MobilePlatform = 'ios' | 'android';

export type GuideCategory = 'basics' | 'connection' | 'daw' | 'grid' | 'scoring';

export interface GuideLink {
  title: string;
  /** Who publishes the page. */
  source: string;
  kind: 'video' | 'article';
  url: string;
}

export interface GuideSection {
  title: string;
  steps: readonly string[];
  /** Absent: the section applies to every device. */
  platform?: MobilePlatform;
}

export interface Guide {
  id: string;
  category: GuideCategory;
  title: string;
  summary: string;
  sections: readonly GuideSection[];
  tips: readonly string[];
  links: readonly GuideLink[];
}
