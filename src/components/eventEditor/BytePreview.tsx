import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { type AnnotatedByte, annotateMessages } from '@/core/editor/annotateEvent';
import { formatHex, formatHexByte } from '@/core/protocols/midi/hex';
import { previewEvent } from '@/core/editor/previewEvent';
import { decodeOscPacket, formatOscMessage } from '@/core/protocols/osc/oscPackets';
import { useAppStore } from '@/hooks/useAppContext';
import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, radii, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { useIsTextLarge } from '@/components/liveForm/useIsTextLarge';
import { useActionTargetSource } from './actions/useActionTargets';
import type { EventEditorScope } from './eventEditorScope';

const MAX_SHOWN_BYTES = 48;
const BYTE_WIDTH = 74;
/** Fits "Pressure, ch 2" on one line. */
const STATUS_BYTE_WIDTH = 84;

interface BytePreviewProps {
  /** Undefined while the form is invalid. */
  event: ControlEvent | undefined;
  scope: EventEditorScope;
}

function getByteColor({ isValue }: AnnotatedByte): string {
  return isValue ? palette.accentText : palette.textPrimary;
}

interface MessageBytesProps {
  bytes: AnnotatedByte[];
  /** The byte count of the longest message, so that the status bytes share a column. */
  columnCount: number;
}

function MessageBytes({ bytes, columnCount }: MessageBytesProps): ReactElement {
  const fontScale = useFontScale();
  const getCellStyle = (width: number): StyleProp<ViewStyle> => [
    styles.byte,
    { flexBasis: width * fontScale },
  ];
  if (bytes[0]?.caption === undefined) {
    return (
      <AppText variant="valueSmall" style={styles.packet}>
        {bytes.slice(0, MAX_SHOWN_BYTES).map((annotated, index) => (
          <AppText key={index} variant="valueSmall" color={getByteColor(annotated)}>
            {`${index > 0 ? ' ' : ''}${formatHexByte(annotated.byte)}`}
          </AppText>
        ))}
        {bytes.length > MAX_SHOWN_BYTES && ` … ${bytes.length} bytes`}
      </AppText>
    );
  }
  return (
    <View style={styles.message}>
      {bytes.map((annotated, index) => (
        <View key={index} style={getCellStyle(index === 0 ? STATUS_BYTE_WIDTH : BYTE_WIDTH)}>
          <AppText variant="valueLarge" color={getByteColor(annotated)}>
            {formatHexByte(annotated.byte)}
          </AppText>
          <AppText variant="label" color={palette.textTertiary} style={styles.caption}>
            {annotated.caption}
          </AppText>
        </View>
      ))}
      <View style={getCellStyle(BYTE_WIDTH * (columnCount - bytes.length))} />
    </View>
  );
}

export function BytePreview({ event, scope }: BytePreviewProps): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const isTextLarge = useIsTextLarge();
  const pages = useActionTargetSource(scope.controllerId)?.document.pages;
  if (!event) {
    return (
      <View style={styles.box}>
        <AppText variant="label" color={palette.textTertiary}>
          Correct the marked field to see the bytes.
        </AppText>
      </View>
    );
  }
  const sentMessages = previewEvent(event, scope, pages);
  const messages = annotateMessages(event, sentMessages, middleC);
  const hexTexts = messages.map((bytes) =>
    formatHex(bytes.slice(0, MAX_SHOWN_BYTES).map(({ byte }) => byte))
  );
  const columnCount = Math.max(...messages.map((bytes) => bytes.length));
  const title = event.sends && scope.module?.kind !== 'display' ? 'Sends' : 'Matches';
  return (
    <View
      accessible
      role="img"
      aria-label={`${title} ${hexTexts.join(', ')}`}
      style={[styles.box, isTextLarge && styles.stackedBox]}
    >
      <AppText variant="label" color={palette.textSecondary}>
        {title}
      </AppText>
      <View style={[styles.messages, !isTextLarge && styles.fill]}>
        {event.type === 'osc' && (
          <AppText variant="valueSmall" color={palette.accentText} style={styles.packet}>
            {sentMessages.flatMap(decodeOscPacket).map(formatOscMessage)}
          </AppText>
        )}
        {messages.map((bytes, index) => (
          <MessageBytes key={index} bytes={bytes} columnCount={columnCount} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    backgroundColor: palette.surfaceSunken,
  },
  stackedBox: { flexDirection: 'column', alignItems: 'stretch' },
  fill: { flex: 1 },
  messages: { gap: 6 },
  message: { flexDirection: 'row', justifyContent: 'flex-end' },
  byte: { flexShrink: 1, alignItems: 'center' },
  caption: { fontSize: 11, textAlign: 'center' },
  packet: { textAlign: 'right', lineHeight: 19 },
});
