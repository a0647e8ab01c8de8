import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROOT_OPTIONS, SCALE_OPTIONS } from '@/components/fields/scaleOptions';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { KeyboardModule } from '@/core/moduleKinds/definitions/keyboard';
import { spacing } from '@/theme/tokens';
import { useModuleForm } from './useModuleForm';

const C_MAJOR = { root: 0, scaleIndex: 0 };

export function ScaleFields({ module }: { module: KeyboardModule }): ReactElement {
  const form = useModuleForm(module);
  return (
    <>
      <SwitchRow
        title="Lock to a scale"
        subtitle="Shows only the keys in the scale"
        value={module.scale !== undefined}
        onChange={(isOn) => form.setValues({ scale: isOn ? C_MAJOR : undefined })}
      />
      {module.scale && (
        <View style={styles.fields}>
          <FieldRow largeTextColumnCount={1}>
            <SelectField
              label="Root"
              options={ROOT_OPTIONS}
              style={formStyles.cell}
              {...form.bindPart('scale', 'root')}
            />
            <SelectField
              label="Scale"
              options={SCALE_OPTIONS}
              style={formStyles.cell}
              {...form.bindPart('scale', 'scaleIndex')}
            />
          </FieldRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: spacing.sm },
});
