import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { JOIN_CODE_LENGTH, normalizeCode } from '../../domain/parseInput';
import { getErrorText } from '../../i18n/errorText';
import { ActionButton, CodeInput, Column } from '../common';

interface JoinCodeFormProps<Result> {
  /** Names the input for screen readers. */
  label: string;
  submitLabel: string;
  /** The code from a link. Also pass it as `key`, so that another link resets the form. */
  initialCode?: string;
  shouldSubmitInitialCode?: boolean;
  /** Receives a normalized, complete code. A rejection is shown under the input. */
  submitCode: (code: string) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

export function JoinCodeForm<Result>({
  label,
  submitLabel,
  initialCode = '',
  shouldSubmitInitialCode = false,
  submitCode,
  onSuccess,
}: JoinCodeFormProps<Result>): ReactElement {
  const [code, setCode] = useState(() => normalizeCode(initialCode).slice(0, JOIN_CODE_LENGTH));
  const submission = useMutation({ mutationFn: submitCode });
  const isComplete = code.length === JOIN_CODE_LENGTH;

  function handleSubmit(): void {
    // A callback that is passed to mutate is dropped on unmount, so a late response cannot navigate.
    if (isComplete && !submission.isPending) submission.mutate(code, { onSuccess });
  }

  function handleChange(nextCode: string): void {
    setCode(nextCode);
    submission.reset();
  }

  const submitInitialCode = useEffectEvent(handleSubmit);
  useEffect(() => {
    if (shouldSubmitInitialCode) submitInitialCode();
  }, [shouldSubmitInitialCode]);

  return (
    <Column gap={16}>
      <CodeInput
        label={label}
        length={JOIN_CODE_LENGTH}
        value={code}
        error={submission.error ? getErrorText(submission.error) : undefined}
        returnKeyType="go"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <ActionButton label={submitLabel} isDisabled={!isComplete} isBusy={submission.isPending} onPress={handleSubmit} />
    </Column>
  );
}
