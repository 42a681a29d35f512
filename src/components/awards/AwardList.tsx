import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Awards } from '../../api/generated';
import { joinDetails } from '../../domain/format';
import { t } from '../../i18n';
import { AppText, InlineNotice, Row, StatePanel, StatusTag } from '../common';
import { STATUS_TAGS } from '../ranking/rankingTones';
import { AwardCard } from './AwardCard';
import { OnePrizeSwitch } from './OnePrizeSwitch';

interface AwardListProps {
  raceId: string;
  awards: Awards;
  isOrganizer: boolean;
}

export function AwardList({ raceId, awards, isOrganizer }: AwardListProps): ReactElement {
  if (awards.overall.length === 0) {
    return (
      <StatePanel
        icon="trophy-outline"
        title={t('organizer.awards.emptyTitle')}
        message={t('organizer.awards.emptyMessage')}
      />
    );
  }

  const status = awards.isFinal ? 'final' : 'provisional';
  const undecidedText = joinDetails(
    awards.onCourseCount > 0 && t('organizer.awards.onCourse', { total: awards.onCourseCount }),
    awards.underReviewCount > 0 && t('organizer.awards.underReview', { total: awards.underReviewCount }),
  );
  return (
    <>
      <Row justify="space-between" style={styles.headline}>
        <AppText variant="displayLg">{t('organizer.awards.headline')}</AppText>
        <StatusTag {...STATUS_TAGS[status]} label={t(`ranking.statuses.${status}`)} />
      </Row>
      {undecidedText !== '' && (
        <InlineNotice
          tone="warning"
          icon="time-outline"
          title={t('organizer.awards.mayChange')}
          message={undecidedText}
        />
      )}
      {isOrganizer && <OnePrizeSwitch raceId={raceId} value={awards.hasOnePrizePerAthlete} />}
      {awards.overall.map(({ sex, winners }) => (
        <AwardCard key={sex} isOverall title={t(`organizer.awards.overall.${sex}`)} winners={winners} />
      ))}
      {!isOrganizer && awards.hasOnePrizePerAthlete && (
        <InlineNotice
          tone="neutral"
          icon="ribbon-outline"
          title={t('organizer.awards.onePrize')}
          message={t('organizer.awards.onePrizeMessage')}
        />
      )}
      {awards.categories.map(({ categoryId, name, winners }) => (
        <AwardCard key={categoryId} title={name} winners={winners} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexWrap: 'wrap' },
});
