import type { ThemeId } from '@/core/document/documentSchema';
import type { ControlTheme } from './ControlTheme';
import { defaultTheme } from './defaultTheme';
import { minimalTheme } from './minimalTheme';
import { modernTheme } from './modernTheme';
import { retroTheme } from './retroTheme';

export const CONTROL_THEMES: Record<ThemeId, ControlTheme> = {
  default: defaultTheme,
  minimal: minimalTheme,
  modern: modernTheme,
  retro: retroTheme,
};
