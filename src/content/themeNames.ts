import type { ThemeId } from '@/core/document/documentSchema';

export const THEME_NAMES: Record<ThemeId, string> = {
  default: 'Default',
  minimal: 'Minimal',
  modern: 'Modern',
  retro: 'Retro',
};
