import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../domain/format';
import { IMPORT_PERIOD_DAYS, type ImportRace } from '../../domain/workoutEligibility';
import { t } from '../../i18n';
import { formatRaceSchedule } from '../../i18n/raceLabels';
import { AppText, BibTag, BottomSheet, Column, FieldFrame, Icon, IconDisc, Touchable } from '../common';
import { ChoiceCard } from '../running/ChoiceCard';

interface TargetFieldProps {
  races: ImportRace[];
  /** Null stands for history only. */
  selectedRace: ImportRace | null;
  nowMs: number;
  isDisabled: boolean;
  onChange: (race: ImportRace | null) => void;
}

interface TargetDescription {
  title: string;
  subtitle: string;
  leading: ReactNode;
}

function describeTarget(race: ImportRace | null, nowMs: number): TargetDescription {
  if (!race) {
    return {
      title: t('workoutImport.target.historyTitle'),
      subtitle: t('workoutImport.target.historySubtitle'),
      leading: <IconDisc icon="bookmark-outline" size={40} />,
    };
  }
  return {
    title: race.name,
    subtitle: joinDetails(
      t('workoutImport.target.window', { window: formatRaceSchedule(race, nowMs) }),
      race.status === 'closed' && t('workoutImport.target.closed'),
    ),
    leading: race.registration && <BibTag bib={race.registration.bib} />,
  };
}

/** The "Submit to" field, which opens a sheet of races. */
export function TargetField({ races, selectedRace, nowMs, isDisabled, onChange }: TargetFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = t('workoutImport.target.label');
  const { title, subtitle, leading } = describeTarget(selectedRace, nowMs);

  function selectRace(race: ImportRace | null): void {
    setIsOpen(false);
    onChange(race);
  }

  return (
    <FieldFrame label={label} isFocused={isOpen}>
      <Touchable
        aria-label={`${label}: ${title}, ${subtitle}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        {leading}
        <Column flex={1}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </Column>
        <Icon name="chevron-down" size={20} color="textMuted" />
      </Touchable>
      {isOpen && (
        <BottomSheet
          title={label}
          subtitle={t('workoutImport.target.sheetSubtitle', { count: IMPORT_PERIOD_DAYS })}
          onClose={() => setIsOpen(false)}
        >
          {races.length === 0 && <AppText color="textMuted">{t('workoutImport.target.noRaces')}</AppText>}
          <Column role="radiogroup" aria-label={label} gap={8}>
            {[...races, null].map((race) => (
              <ChoiceCard
                key={race?.id ?? 'history'}
                {...describeTarget(race, nowMs)}
                isSelected={race === selectedRace}
                onSelect={() => selectRace(race)}
              />
            ))}
          </Column>
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
});
