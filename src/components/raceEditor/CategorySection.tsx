import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceCategory, RaceDetail } from '../../api/generated';
import { t } from '../../i18n';
import { formatAthleteGroup } from '../../i18n/raceEditorLabels';
import { AppText, Column, IconDisc, ListCard, ListRow, Row, TextLink } from '../common';
import { BandNotices } from './BandNotices';
import { BandSheet } from './BandSheet';
import { EditableRow } from './EditableRow';
import { PresetSheet } from './PresetSheet';

export function CategorySection({ race }: { race: RaceDetail }): ReactElement {
  const [selection, setSelection] = useState<RaceCategory | 'new' | null>(null);
  const [isChoosingPreset, setIsChoosingPreset] = useState(false);

  function renderRow(category: RaceCategory): ReactElement {
    const details = formatAthleteGroup(category);
    return (
      <EditableRow key={category.id} label={`${category.name}, ${details}`} onEdit={() => setSelection(category)}>
        <AppText variant="metricSm" numberOfLines={1} style={styles.name}>
          {category.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </EditableRow>
    );
  }

  return (
    <>
      <Row style={styles.header}>
        <Column gap={2} style={styles.title}>
          <AppText role="heading" variant="heading">
            {t('raceEditor.categories.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('raceEditor.categories.caption')}
          </AppText>
        </Column>
        <TextLink label={t('raceEditor.presets.open')} onPress={() => setIsChoosingPreset(true)} />
        <TextLink
          icon="add"
          label={t('raceEditor.add')}
          accessibilityLabel={t('raceEditor.categories.add')}
          onPress={() => setSelection('new')}
        />
      </Row>
      {race.categories.length > 0 ? (
        <>
          <ListCard>{race.categories.map(renderRow)}</ListCard>
          <BandNotices bands={race.categories} />
        </>
      ) : (
        <ListCard>
          <ListRow
            leading={<IconDisc icon="people-outline" />}
            title={t('raceEditor.categories.emptyTitle')}
            subtitle={t('raceEditor.categories.emptyMessage')}
          />
        </ListCard>
      )}
      {selection && (
        <BandSheet
          race={race}
          category={selection === 'new' ? undefined : selection}
          onClose={() => setSelection(null)}
        />
      )}
      {isChoosingPreset && <PresetSheet race={race} onClose={() => setIsChoosingPreset(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The gap keeps the links' enlarged touch targets apart.
  header: { flexWrap: 'wrap', columnGap: 24 },
  title: { flexGrow: 1 },
  name: { minWidth: 80, maxWidth: '100%' },
});
