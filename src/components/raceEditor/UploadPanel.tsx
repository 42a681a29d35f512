import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { useLiveRegion } from '../../hooks/useAnnouncement';
import type { CourseUpload } from '../../hooks/useCourseUpload';
import { t } from '../../i18n';
import { createThemedStyles, useTheme } from '../../theme';
import { ActionButton, AppText, Card, Column, IconDisc } from '../common';

const SYMBOL_SIZE = 48;

interface DashedCardProps {
  symbol: ReactElement;
  title: string;
  message: string;
  isError?: boolean;
  children?: ReactNode;
}

function DashedCard({ symbol, title, message, isError, children }: DashedCardProps): ReactElement {
  const styles = useStyles();
  useLiveRegion(isError ? `${title}. ${message}` : null);
  return (
    <Card style={[styles.card, isError && styles.errorCard]}>
      {symbol}
      <Column accessible role={isError ? 'alert' : undefined} aria-live="polite" gap={4} style={styles.text}>
        <AppText variant="heading" color={isError ? 'danger' : 'textPrimary'} align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

interface UploadPanelProps {
  race: RaceDetail;
  upload: CourseUpload;
  onSetDistance: () => void;
}

/** Shows an upload's progress or failure, or asks for a course while the race has none. */
export function UploadPanel({ race, upload, onSetDistance }: UploadPanelProps): ReactElement | null {
  const { colors } = useTheme();
  const { failure, uploadingFileName, chooseFile } = upload;
  const hasCourse = race.courseDistanceM !== null;

  if (uploadingFileName !== null) {
    const spinner = (
      <ActivityIndicator size="large" color={colors.brandStroke} accessibilityLabel={t('common.loading')} />
    );
    return <DashedCard symbol={spinner} title={t('raceEditor.upload.uploading')} message={uploadingFileName} />;
  }
  if (failure) {
    return (
      <DashedCard
        isError
        symbol={<IconDisc icon="document-outline" tone="danger" size={SYMBOL_SIZE} />}
        title={failure.title}
        message={hasCourse ? `${failure.message} ${t('raceEditor.upload.courseKept')}` : failure.message}
      >
        {failure.retryUpload && (
          <ActionButton isCompact icon="refresh" label={t('common.tryAgain')} onPress={failure.retryUpload} />
        )}
        <ActionButton isCompact variant="secondary" label={t('raceEditor.upload.chooseAnother')} onPress={chooseFile} />
      </DashedCard>
    );
  }
  if (hasCourse) return null;
  if (race.mode === 'virtual') {
    return (
      <DashedCard
        symbol={<IconDisc icon="globe-outline" tone="brand" size={SYMBOL_SIZE} />}
        title={t('raceEditor.distance.emptyTitle')}
        message={t('raceEditor.distance.emptyMessage')}
      >
        <ActionButton isCompact label={t('raceEditor.distance.set')} onPress={onSetDistance} />
      </DashedCard>
    );
  }
  return (
    <DashedCard
      symbol={<IconDisc icon="map-outline" tone="brand" size={SYMBOL_SIZE} />}
      title={t('raceEditor.upload.title')}
      message={t('raceEditor.upload.message')}
    >
      <ActionButton isCompact icon="cloud-upload-outline" label={t('raceEditor.upload.choose')} onPress={chooseFile} />
    </DashedCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 246,
    gap: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.borderControl,
  },
  errorCard: { minHeight: 0, borderColor: colors.danger },
  text: { maxWidth: 280 },
}));
