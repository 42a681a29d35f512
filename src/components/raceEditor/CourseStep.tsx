import { type ReactElement, useState } from 'react';

import type { RaceDetail } from '../../api/generated';
import { getCourseLockReason } from '../../domain/raceEditing';
import { useCourseUpload } from '../../hooks/useCourseUpload';
import { t } from '../../i18n';
import { ActionButton, IconDisc, ListCard, ListRow } from '../common';
import { CheckpointSection } from './CheckpointSection';
import { CourseCard } from './CourseCard';
import { DistanceSheet } from './DistanceSheet';
import { LapSheet } from './LapSheet';
import { LockNotice } from './LockNotice';
import { StepLayout } from './StepLayout';
import { UploadPanel } from './UploadPanel';

interface CourseStepProps {
  race: RaceDetail;
  onBack: () => void;
  onNext: () => void;
}

export function CourseStep({ race, onBack, onNext }: CourseStepProps): ReactElement {
  const upload = useCourseUpload(race.id);
  const [openSheet, setOpenSheet] = useState<'laps' | 'distance' | null>(null);
  const { course, courseDistanceM } = race;
  const lockReason = getCourseLockReason(race);
  const isUploading = upload.uploadingFileName !== null;
  const isEditable = lockReason === null && !isUploading;
  const hasChosenFile = course !== null || upload.failure !== null;

  function openDistanceSheet(): void {
    upload.clearFailure();
    setOpenSheet('distance');
  }

  const footer = (
    <ActionButton
      label={t('raceEditor.course.next')}
      isDisabled={courseDistanceM === null || isUploading}
      onPress={onNext}
    />
  );

  return (
    <StepLayout step="course" race={race} onBack={onBack} footer={footer}>
      {lockReason ? (
        <LockNotice reason={lockReason} subject="course" />
      ) : (
        <UploadPanel race={race} upload={upload} onSetDistance={openDistanceSheet} />
      )}
      {courseDistanceM !== null && (
        <CourseCard
          {...{ race, courseDistanceM, isEditable }}
          onReplaceFile={upload.chooseFile}
          onChangeLaps={() => setOpenSheet('laps')}
          onChangeDistance={openDistanceSheet}
        />
      )}
      {race.mode === 'virtual' && isEditable && (
        <ActionButton
          isCompact
          variant="secondary"
          label={t(hasChosenFile ? 'raceEditor.course.useDistance' : 'raceEditor.course.useFile')}
          onPress={hasChosenFile ? openDistanceSheet : upload.chooseFile}
        />
      )}
      {courseDistanceM === null ? (
        <ListCard>
          <ListRow
            leading={<IconDisc icon="location-outline" />}
            title={t('raceEditor.upload.checkpointsTitle')}
            subtitle={t('raceEditor.upload.checkpointsMessage')}
          />
        </ListCard>
      ) : (
        <CheckpointSection {...{ race, courseDistanceM, isEditable }} />
      )}
      {openSheet === 'distance' && <DistanceSheet race={race} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'laps' && course && courseDistanceM !== null && (
        <LapSheet
          raceId={race.id}
          savedLapCount={course.lapCount}
          courseDistanceM={courseDistanceM}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </StepLayout>
  );
}
