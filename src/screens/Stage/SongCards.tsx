import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { PercentProgressBar } from '@/components/common/PercentProgressBar';
import { getShades } from '@/components/surface/drawing/shades';
import type { SetListReadout, SongTexts } from '@/core/surface/visuals';
import { palette, radii, spacing } from '@/theme/tokens';
import { SongTitle } from './SongTitle';

const NOW_SHADES = getShades(palette.accent);
const CUE_COLOR = getShades(palette.statusWaiting).light;
/** A longer cue is set smaller, so that all of it shows. */
const SHORT_CUE_LENGTH = 70;

const listDetails = ({ key, tempo }: SongTexts): string[] => [key, tempo].filter(Boolean);

interface NowCardProps {
  readout: SetListReadout;
  /** The font size of the key, the tempo and the cue. */
  detailSize: number;
  beatLamps: ReactNode;
  /** Absent when sending again would not solve the problem. */
  onResend?: () => void;
}

export function NowCard({ readout, detailSize, beatLamps, onResend }: NowCardProps): ReactElement {
  const { now, problem, songNumber, songCount } = readout;
  const details = listDetails(now).join(' · ');
  const cueSize = now.cue.length > SHORT_CUE_LENGTH ? detailSize * 0.68 : detailSize;
  const isSent = songNumber > 0 && problem === '';
  return (
    <LinearGradient
      testID="stage-now"
      colors={[NOW_SHADES.idle, NOW_SHADES.tint]}
      style={[styles.card, styles.now]}
    >
      {problem === '' ? (
        <View style={styles.row}>
          {now.heading !== '' && (
            <AppText variant="caption" color={palette.accentText}>
              {now.heading}
            </AppText>
          )}
          <View style={styles.fill}>
            <PercentProgressBar
              label="Set list"
              percent={Math.round((100 * songNumber) / Math.max(1, songCount))}
            />
          </View>
        </View>
      ) : (
        <View style={styles.row}>
          <Icon name="alert" color={palette.textError} />
          <AppText role="alert" variant="button" color={palette.textError} style={styles.fill}>
            {problem}
          </AppText>
          {onResend && <ActionButton label="Send again" onPress={onResend} />}
        </View>
      )}
      <SongTitle title={now.title} color={isSent ? palette.textPrimary : palette.textSecondary} />
      <View style={styles.row}>
        <AppText
          variant="valueLarge"
          color={palette.accentText}
          maxFontSizeMultiplier={1}
          style={[styles.fill, { fontSize: detailSize }]}
        >
          {details}
        </AppText>
        {beatLamps}
      </View>
      {now.cue !== '' && (
        <View style={[styles.row, styles.cue]}>
          <Icon name="flag-variant" size={detailSize} color={palette.statusWaiting} />
          <AppText
            variant="button"
            color={CUE_COLOR}
            maxFontSizeMultiplier={1}
            numberOfLines={6}
            style={[styles.fill, { fontSize: cueSize }]}
          >
            {now.cue}
          </AppText>
        </View>
      )}
    </LinearGradient>
  );
}

export function NextCard({ next, height }: { next: SongTexts; height: number }): ReactElement {
  return (
    <View testID="stage-next" style={[styles.card, styles.row, styles.next, { height }]}>
      <View style={styles.nextTexts}>
        <AppText variant="caption" color={palette.textTertiary}>
          {next.heading}
        </AppText>
        <SongTitle title={next.title} color={palette.textPrimary} />
      </View>
      <View style={styles.nextDetails}>
        {listDetails(next).map((detail) => (
          <AppText
            key={detail}
            variant="valueSmall"
            color={palette.textSecondary}
            maxFontSizeMultiplier={1}
            style={{ fontSize: Math.max(13, height / 7) }}
          >
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  now: { flex: 3, gap: spacing.sm, borderColor: NOW_SHADES.border },
  next: { borderColor: palette.borderDefault, backgroundColor: palette.surfaceRaised },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  cue: { paddingTop: 10, borderTopWidth: 1, borderTopColor: NOW_SHADES.border },
  nextTexts: { flex: 1, alignSelf: 'stretch' },
  nextDetails: { alignItems: 'flex-end', gap: spacing.xs },
});
