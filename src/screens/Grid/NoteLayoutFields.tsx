import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SelectField } from '../../components/common/SelectField';
import { MAX_OCTAVE, MIN_OCTAVE, type NoteSettings } from '../../core/controller/gridStateSchema';
import { getBaseNote, getRootPitchClass } from '../../core/launchpad/noteLayouts';
import { GRID_INDICES } from '../../core/launchpad/protocol';
import { SCALES } from '../../core/launchpad/scales';
import { formatNoteName, PITCH_CLASS_NAMES } from '../../core/midi/noteNames';
import { useAppStore } from '../../hooks/useAppContext';
import { spacing } from '../../theme/tokens';

export interface NoteFieldsProps {
  settings: NoteSettings;
  onChange: (changes: Partial<NoteSettings>) => void;
}

const LAYOUT_OPTIONS = [
  { value: 'chromatic', label: 'Chromatic' },
  { value: 'scale', label: 'Scale' },
];
const ROOT_OPTIONS = PITCH_CLASS_NAMES.map((label, value) => ({ value, label }));
const SCALE_OPTIONS = SCALES.map(({ name }, value) => ({ value, label: name }));
const OCTAVES = Array.from({ length: MAX_OCTAVE - MIN_OCTAVE + 1 }, (_, i) => MIN_OCTAVE + i);

export function NoteLayoutFields({ settings, onChange }: NoteFieldsProps): ReactElement {
  const middleC = useAppStore('settings', (state) => state.settings.middleC);
  const { isScaleLayout } = settings;
  const widthField = isScaleLayout ? 'scaleWidth' : 'chromaticWidth';
  const widthOptions = GRID_INDICES.map((index) => ({
    value: index + 1,
    label: `${index + 1} ${isScaleLayout ? 'step' : 'semitone'}${index === 0 ? '' : 's'}`,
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
      <View style={fieldRowStyles.row}>
        <SelectField
          label="Root"
          options={ROOT_OPTIONS}
          value={getRootPitchClass(settings)}
          style={fieldRowStyles.field}
          onChange={(transposition) => onChange({ transposition })}
        />
        <SelectField
          label="Scale"
          placeholder="Custom"
          options={SCALE_OPTIONS}
          value={settings.customScale ? undefined : settings.scaleIndex}
          style={fieldRowStyles.field}
          onChange={(scaleIndex) => onChange({ scaleIndex, customScale: undefined })}
        />
      </View>
      <View style={fieldRowStyles.row}>
        <SelectField
          label="Lowest note"
          options={octaveOptions}
          value={settings.octave}
          style={fieldRowStyles.field}
          onChange={(octave) => onChange({ octave })}
        />
        <SelectField
          label="Each row adds"
          options={widthOptions}
          value={settings[widthField]}
          style={fieldRowStyles.field}
          onChange={(width) => onChange({ [widthField]: width })}
        />
      </View>
    </>
  );
}

export const fieldRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
