import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { MAX_OCTAVE, MIN_OCTAVE, type NoteSettings } from '@/core/document/gridStateSchema';
import {
  getBaseNote,
  getRootChanges,
  getRootPitchClass,
} from '@/core/controllers/grid/noteLayouts';
import { GRID_INDICES } from '@/core/protocols/launchpad/protocol';
import { ROOT_OPTIONS, SCALE_OPTIONS } from '@/components/fields/scaleOptions';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import { useAppStore } from '@/hooks/useAppContext';

export interface NoteFieldsProps {
  settings: NoteSettings;
  onChange: (changes: Partial<NoteSettings>) => void;
}

const LAYOUT_OPTIONS = [
  { value: 'chromatic', label: 'Chromatic' },
  { value: 'scale', label: 'Scale' },
];
const OCTAVES = Array.from(
  { length: MAX_OCTAVE - MIN_OCTAVE + 1 },
  (_, index) => MIN_OCTAVE + index
);

export function NoteLayoutFields({ settings, onChange }: NoteFieldsProps): ReactElement {
  const middleC = useAppStore('settings', (state) => state.settings.middleC);
  const { isScaleLayout } = settings;
  const widthField = isScaleLayout ? 'scaleWidth' : 'chromaticWidth';
  const stepName = isScaleLayout ? 'scale step' : 'semitone';
  const widthOptions = GRID_INDICES.map((index) => ({
    value: index + 1,
    label: `+${index + 1}`,
    description: `Each row starts ${index + 1} ${stepName}${index === 0 ? '' : 's'} higher`,
  }));
  const octaveOptions = OCTAVES.map((octave) => ({
    value: octave,
    note: getBaseNote({ ...settings, octave }),
  }))
    .filter(({ note }) => note >= 0)
    .map(({ value, note }) => ({ value, label: `${formatNoteName(note, middleC)} (${note})` }));

  return (
    <>
      <SegmentedControl
        label="Note layout"
        options={LAYOUT_OPTIONS}
        value={isScaleLayout ? 'scale' : 'chromatic'}
        onChange={(layout) => onChange({ isScaleLayout: layout === 'scale' })}
      />
      <FieldRow>
        <SelectField
          label="Root"
          options={ROOT_OPTIONS}
          value={getRootPitchClass(settings)}
          style={formStyles.cell}
          onChange={(pitchClass) => onChange(getRootChanges(settings, pitchClass))}
        />
        <SelectField
          label="Scale"
          placeholder="Custom"
          options={SCALE_OPTIONS}
          value={settings.customScale ? undefined : settings.scaleIndex}
          style={formStyles.cell}
          onChange={(scaleIndex) => onChange({ scaleIndex, customScale: undefined })}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          label="Lowest note"
          options={octaveOptions}
          value={settings.octave}
          style={formStyles.cell}
          onChange={(octave) => onChange({ octave })}
        />
        <SelectField
          label="Row offset"
          options={widthOptions}
          value={settings[widthField]}
          style={formStyles.cell}
          onChange={(width) => onChange({ [widthField]: width })}
        />
      </FieldRow>
    </>
  );
}
