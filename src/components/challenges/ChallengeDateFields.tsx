import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildPresetDates, changeStartDate, PERIOD_PRESETS } from '../../domain/challengeForm';
import type { ChallengeDates } from '../../domain/challenges';
import { formatDateTime } from '../../domain/dates';
import { t } from '../../i18n';
import { space } from '../../theme';
import { ChoiceChips, Column, DateTimeField, Row } from '../common';

interface ChallengeDateFieldsProps {
  dates: ChallengeDates;
  today: string;
  endDateError: string | undefined;
  onChange: (dates: ChallengeDates) => void;
}

export function ChallengeDateFields({ dates, today, endDateError, onChange }: ChallengeDateFieldsProps): ReactElement {
  const selectedPreset = PERIOD_PRESETS.find((preset) => {
    const { startDate, endDate } = buildPresetDates(preset, today);
    return startDate === dates.startDate && endDate === dates.endDate;
  });

  return (
    <Column gap={6}>
      <Row gap={space.cardGap} align="flex-start">
        <Column flex={1}>
          <DateTimeField
            mode="date"
            dateStyle="dayMonthYear"
            label={t('challenges.create.startDate')}
            value={parseISO(dates.startDate)}
            onChange={(date) => onChange(changeStartDate(dates, formatDateTime(date, 'iso')))}
          />
        </Column>
        <Column flex={1}>
          <DateTimeField
            mode="date"
            dateStyle="dayMonthYear"
            label={t('challenges.create.endDate')}
            value={parseISO(dates.endDate)}
            minimumDate={parseISO(dates.startDate)}
            error={endDateError}
            onChange={(date) => onChange({ ...dates, endDate: formatDateTime(date, 'iso') })}
          />
        </Column>
      </Row>
      <View style={styles.presets}>
        <ChoiceChips
          label={t('challenges.create.periodPresets')}
          options={PERIOD_PRESETS.map((value) => ({ value, label: t(`challenges.create.periods.${value}`) }))}
          value={selectedPreset}
          onChange={(preset) => onChange(buildPresetDates(preset, today))}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ presets: { marginHorizontal: -space.gutter } });
