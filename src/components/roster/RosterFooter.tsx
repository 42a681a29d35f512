import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SharingAdapter } from '../../adapters/sharing/types';
import { exportResults, type RaceDetail } from '../../api/generated';
import { LOCAL_MUTATION_OPTIONS } from '../../api/queryClient';
import type { RaceWithRoster } from '../../hooks/useRoster';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ActionButton, ActionFooter, ErrorNotice, Row } from '../common';
import { CloseRaceSheet } from './CloseRaceSheet';

const BYTE_ORDER_MARK = '\uFEFF';

async function shareResultsCsv(race: RaceDetail, sharing: SharingAdapter): Promise<void> {
  const { data: csv } = await exportResults({ path: { race_id: race.id } });
  // Some HTTP clients drop the mark while decoding, and Excel needs it to read the file as UTF-8.
  const content = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
  await sharing.shareTextFile({ fileName: `${race.publicSlug}-results.csv`, mimeType: 'text/csv', content });
}

export function RosterFooter({ race, entries }: RaceWithRoster): ReactElement {
  const navigation = useNavigation();
  const { sharing } = useServices().adapters;
  const csvExport = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: () => shareResultsCsv(race, sharing),
  });
  const [isClosing, setIsClosing] = useState(false);

  return (
    <ActionFooter>
      <ErrorNotice title={t('organizer.roster.exportFailed')} error={csvExport.error} />
      <Row gap={8} style={styles.buttons}>
        <ActionButton
          variant="secondary"
          icon="download-outline"
          label={t('organizer.roster.exportCsv')}
          isBusy={csvExport.isPending}
          onPress={csvExport.mutate}
          style={styles.button}
        />
        {race.status === 'closed' ? (
          <ActionButton
            icon="trophy-outline"
            label={t('organizer.awards.title')}
            onPress={() => navigation.navigate('Awards', { raceId: race.id })}
            style={styles.button}
          />
        ) : (
          <ActionButton
            variant="outline"
            label={t('organizer.closing.action')}
            onPress={() => setIsClosing(true)}
            style={styles.button}
          />
        )}
      </Row>
      {isClosing && <CloseRaceSheet race={race} entries={entries} onClose={() => setIsClosing(false)} />}
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
