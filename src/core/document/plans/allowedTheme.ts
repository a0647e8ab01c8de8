import type { ThemeId } from '../documentSchema';
import { hasFeature, type Plan } from './features';
import { getThemeFeature } from './requiredFeatures';

/** `themeId`, or the default theme when `plan` does not include it, as after a refund. */
export function getAllowedTheme(plan: Plan, themeId: ThemeId): ThemeId {
  const feature = getThemeFeature(themeId);
  return feature === undefined || hasFeature(plan, feature) ? themeId : 'default';
}
