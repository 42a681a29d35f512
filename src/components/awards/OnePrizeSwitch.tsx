import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getAwardsQueryKey, updateAwardSettingsMutation } from '../../api/generated/@tanstack/react-query.gen';
import { t } from '../../i18n';
import { ErrorNotice, ListCard, SwitchRow } from '../common';

export function OnePrizeSwitch({ raceId, value }: { raceId: string; value: boolean }): ReactElement {
  const queryClient = useQueryClient();
  const path = { race_id: raceId };
  const update = useMutation({
    ...updateAwardSettingsMutation(),
    // The mutation stays pending until `value` is current, so that the switch does not jump back meanwhile.
    onSuccess: () => queryClient.refetchQueries({ queryKey: getAwardsQueryKey({ path }) }, { cancelRefetch: false }),
  });

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('organizer.awards.onePrize')}
          subtitle={t('organizer.awards.onePrizeMessage')}
          value={update.isPending ? update.variables.body.hasOnePrizePerAthlete : value}
          isDisabled={update.isPending}
          onChange={(hasOnePrizePerAthlete) => update.mutate({ path, body: { hasOnePrizePerAthlete } })}
        />
      </ListCard>
      <ErrorNotice title={t('organizer.awards.saveFailed')} error={update.error} />
    </>
  );
}
