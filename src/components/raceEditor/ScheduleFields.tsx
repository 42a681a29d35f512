import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import type { RaceMode } from '../../api/generated';
import { formatDateTime } from '../../domain/dates';
import { changeDate, changeEndTime, changeStartTime, type RaceSchedule } from '../../domain/raceSchedule';
import { t } from '../../i18n';
import { space } from '../../theme';
import { AppText, Column, DateTimeField, FieldError, Row } from '../common';

interface ScheduleFieldsProps {
  mode: RaceMode;
  schedule: RaceSchedule;
  /** The city of the race's time zone, when that is not the phone's. */
  timeZoneCity: string | null;
  error?: string;
  onChange: (schedule: RaceSchedule) => void;
}

/** Uses a date without a daylight saving change, so that every time of day exists on the phone's clock. */
function parseTime(time: string): Date {
  return parseISO(`2026-01-01T${time}`);
}

function formatTime(date: Date): string {
  return format(date, 'HH:mm:00');
}

function formatWindowHint(mode: RaceMode, { date, endDate, endTime }: RaceSchedule): string {
  if (mode === 'virtual') return t('raceEditor.details.virtualHint');
  if (endDate === date) return t('raceEditor.details.liveHint');
  return t('raceEditor.details.laterDayHint', {
    time: formatDateTime(parseTime(endTime), 'time'),
    date: formatDateTime(parseISO(endDate), 'weekdayDayMonth'),
  });
}

export function ScheduleFields({ mode, schedule, timeZoneCity, error, onChange }: ScheduleFieldsProps): ReactElement {
  return (
    <Column gap={space.sectionGap}>
      <DateTimeField
        mode="date"
        dateStyle="weekdayLong"
        label={t(mode === 'live' ? 'raceEditor.details.date' : 'raceEditor.details.firstDay')}
        value={parseISO(schedule.date)}
        onChange={(date) => onChange(changeDate(schedule, formatDateTime(date, 'iso')))}
      />
      <Column gap={6}>
        {mode === 'live' ? (
          <Row gap={space.cardGap} align="flex-end">
            <Column flex={1}>
              <DateTimeField
                mode="time"
                label={t('raceEditor.details.opens')}
                value={parseTime(schedule.startTime)}
                onChange={(date) => onChange(changeStartTime(schedule, formatTime(date)))}
              />
            </Column>
            <Column flex={1}>
              <DateTimeField
                mode="time"
                label={t('raceEditor.details.closes')}
                value={parseTime(schedule.endTime)}
                onChange={(date) => onChange(changeEndTime(schedule, formatTime(date)))}
              />
            </Column>
          </Row>
        ) : (
          <DateTimeField
            mode="date"
            dateStyle="weekdayLong"
            label={t('raceEditor.details.lastDay')}
            value={parseISO(schedule.endDate)}
            minimumDate={parseISO(schedule.date)}
            onChange={(date) => onChange({ ...schedule, endDate: formatDateTime(date, 'iso') })}
          />
        )}
        {error ? (
          <FieldError message={error} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {formatWindowHint(mode, schedule)}
            {timeZoneCity && ` ${t('raceEditor.details.timeZoneHint', { city: timeZoneCity })}`}
          </AppText>
        )}
      </Column>
    </Column>
  );
}
