import type { ReactElement } from 'react';

import { THEME_NAMES } from '@/content/themeNames';
import { type Controller, type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import { getThemeFeature } from '@/core/document/plans/requiredFeatures';
import { useAppStore } from '@/hooks/useAppContext';
import { SelectField } from '@/components/fields/SelectField';

const THEME_OPTIONS = themeIdSchema.options.map((themeId) => ({
  value: themeId,
  label: THEME_NAMES[themeId],
  feature: getThemeFeature(themeId),
}));

interface ThemeFieldProps {
  controller: Controller;
  isDisabled?: boolean;
}

/** Changes and saves the theme of a controller that has no Editor. */
export function ThemeField({ controller, isDisabled }: ThemeFieldProps): ReactElement {
  const updateDocument = useAppStore('library', (state) => state.updateDocument);

  function saveTheme(themeId: ThemeId): void {
    // The storage banner reports a failed write and offers Retry.
    void updateDocument(controller.id, (latest) => ({
      ...latest,
      controller: { ...latest.controller, themeId },
    }));
  }

  return (
    <SelectField
      label="Theme"
      options={THEME_OPTIONS}
      value={controller.themeId}
      isDisabled={isDisabled}
      onChange={saveTheme}
    />
  );
}
