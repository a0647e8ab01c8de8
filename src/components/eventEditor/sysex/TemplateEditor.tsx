import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { getAppendIndex, spliceBytes } from '@/core/editor/sysex/templateEdits';
import { formatSysexTemplate } from '@/core/protocols/sysex/formatTemplate';
import { parseSysexTemplate } from '@/core/protocols/sysex/parseTemplate';
import {
  createConstantByte,
  listSharedModuleIds,
  type SysexTemplate,
} from '@/core/protocols/sysex/template';
import { palette } from '@/theme/tokens';
import { useActionTargetSource } from '../actions/useActionTargets';
import type { EventFieldsProps } from '../eventEditorScope';
import { ByteChips } from './ByteChips';
import { ByteSheet } from './ByteSheet';
import { InsertButtons } from './InsertButtons';

/** A longer message, such as a whole patch, is edited as text. */
const MAX_CHIP_COUNT = 48;

/** While the text is invalid, the last valid chips stay, disabled, so that the text field does not jump. */
export function TemplateEditor({ form, scope }: EventFieldsProps): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const pages = useActionTargetSource(scope.controllerId)?.document.pages;
  const { sysexHex = '' } = form.previewValues;
  const isValid = parseSysexTemplate(sysexHex).problem === undefined;
  const [validText, setValidText] = useState(sysexHex);
  if (isValid && validText !== sysexHex) setValidText(sysexHex);
  const { template } = parseSysexTemplate(validText);
  if (!template || template.bytes.length > MAX_CHIP_COUNT) return null;

  const setTemplate = (changed: SysexTemplate): void =>
    form.setValues({ sysexHex: formatSysexTemplate(changed) });
  const isDeleted = (moduleId: string): boolean =>
    pages?.every(({ modules }) => modules.every(({ id }) => id !== moduleId)) ?? false;

  return (
    <>
      <View style={styles.header}>
        <AppText variant="caption" color={palette.textTertiary}>
          Bytes
        </AppText>
        <AppText variant="label" color={palette.textTertiary}>
          Tap one to edit it
        </AppText>
      </View>
      <ByteChips
        isDisabled={!isValid}
        template={template}
        onSelect={setSelectedIndex}
        onAdd={() => {
          const index = getAppendIndex(template);
          setTemplate(spliceBytes(template, index, 0, [createConstantByte(0)]));
          setSelectedIndex(index);
        }}
      />
      {listSharedModuleIds(template).some(isDeleted) && (
        <NoticeBanner
          tone="warning"
          message="A module that shares a byte no longer exists, so its bits are sent as 0."
        />
      )}
      <InsertButtons isDisabled={!isValid} template={template} onChange={setTemplate} />
      {selectedIndex !== undefined && (
        <ByteSheet
          template={template}
          index={selectedIndex}
          scope={scope}
          onChange={setTemplate}
          onMove={setSelectedIndex}
          onClose={() => setSelectedIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
});
