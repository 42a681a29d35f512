import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { RaceDetail } from '../../api/generated';
import { useBanner } from '../../hooks/useBanner';
import { t } from '../../i18n';
import { formatRaceDates } from '../../i18n/raceLabels';
import { createThemedStyles, radius, space, type TextVariant, useTheme } from '../../theme';
import { AppText, Column, IconButton, ListCard, Row } from '../common';

const QR_CODE_SIZE = 168;

interface CopyRowProps {
  label: string;
  value: string;
  valueVariant: TextVariant;
  buttonLabel: string;
}

function CopyRow({ label, value, valueVariant, buttonLabel }: CopyRowProps): ReactElement {
  const styles = useStyles();
  const showBanner = useBanner();

  async function copyValue(): Promise<void> {
    const isCopied = await setStringAsync(value).catch(() => false);
    showBanner(
      isCopied
        ? { tone: 'success', title: t('races.share.copied') }
        : { tone: 'danger', title: t('races.share.copyFailed') },
    );
  }

  return (
    <Row gap={12} style={styles.copyRow}>
      <Column flex={1} gap={2}>
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText selectable variant={valueVariant}>
          {value}
        </AppText>
      </Column>
      <IconButton isFilled icon="copy-outline" iconSize={20} label={buttonLabel} onPress={copyValue} />
    </Row>
  );
}

/** The QR code, join code and public link of a published race. */
export function RaceInvitation({ race, publicUrl }: { race: RaceDetail; publicUrl: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <>
      <Column gap={16} style={styles.poster}>
        <Column gap={2}>
          <AppText variant="displayMd" color="onBrand" align="center" numberOfLines={3}>
            {race.name}
          </AppText>
          <AppText variant="captionStrong" color="onBrand" align="center">
            {formatRaceDates(race)}
          </AppText>
        </Column>
        <View accessible role="img" aria-label={t('races.share.qrLabel')} style={styles.quietZone}>
          <QRCode value={publicUrl} size={QR_CODE_SIZE} color={colors.onBrand} backgroundColor={colors.bibPaper} />
        </View>
        <AppText variant="label" color="onBrand" align="center">
          {t('races.share.qrHint')}
        </AppText>
      </Column>
      <ListCard>
        <CopyRow
          label={t('races.join.codeLabel')}
          value={race.joinCode}
          valueVariant="metricMd"
          buttonLabel={t('races.share.copyCode')}
        />
        <CopyRow
          label={t('races.share.link')}
          value={publicUrl}
          valueVariant="captionStrong"
          buttonLabel={t('races.share.copyLink')}
        />
      </ListCard>
      <AppText variant="caption" color="textMuted" align="center">
        {t(race.isListed ? 'races.share.listedHint' : 'races.share.unlistedHint')}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  poster: { padding: 20, borderRadius: radius.panel, backgroundColor: colors.brand },
  // A scanner needs a light margin of four modules around the code.
  quietZone: { alignSelf: 'center', padding: 22, borderRadius: radius.card, backgroundColor: colors.bibPaper },
  copyRow: { paddingVertical: 12, paddingHorizontal: space.cardPadding },
}));
