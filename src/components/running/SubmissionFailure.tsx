import type { ReactElement } from 'react';

import { parseApiFailure } from '../../api/apiFailure';
import type { SubmissionMutation } from '../../hooks/useRunSubmission';
import { t } from '../../i18n';
import { ErrorNotice } from '../common';
import { ReplaceFinishSheet } from './ReplaceFinishSheet';

/** Explains a refused submission, or asks to replace the finish that caused the refusal. */
export function SubmissionFailure({ submission }: { submission: SubmissionMutation }): ReactElement | null {
  if (!submission.isError) return null;
  const { code, details } = parseApiFailure(submission.error);
  if (code !== 'finish_exists') return <ErrorNotice title={t('summary.submit.failed')} error={submission.error} />;
  return (
    <ReplaceFinishSheet
      details={details}
      onConfirm={() => submission.mutate({ ...submission.variables, replaceFinish: true })}
      onClose={submission.reset}
    />
  );
}
