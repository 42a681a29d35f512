import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { t } from '../../../src/i18n';
import { Icon } from '../common/Icon';
import { buildPrintQuery } from './printQuery';

/** Refreshes the data of PrintSheet, then opens the browser's print dialog. */
export function PrintButton({ slug }: { slug: string }): ReactElement {
  const queryClient = useQueryClient();
  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: () => queryClient.fetchQuery(buildPrintQuery(slug)),
    networkMode: 'always',
  });

  // An effect runs after PrintSheet has rendered the new data. onSuccess would run before.
  useEffect(() => {
    if (isSuccess) window.print();
  }, [isSuccess]);

  return (
    <div className="print-control">
      <button type="button" className="button" aria-busy={isPending} onClick={() => mutate()}>
        {isPending ? <span className="spinner" /> : <Icon name="print" />}
        {t('publicPage.print.action')}
      </button>
      {isError && <p role="alert">{t('publicPage.print.failed')}</p>}
    </div>
  );
}
