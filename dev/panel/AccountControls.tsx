import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getMyRaces, signInWithPassword } from '../../src/api/generated';
import { ActionButton, AppText, Column, Row } from '../../src/components/common';
import testLogins from '../testLogins.json';
import { PanelSection } from './PanelSection';
import type { DevEnvironment } from './types';

export function AccountControls({ adapters, services, onDone }: DevEnvironment & { onDone: () => void }): ReactElement {
  const { session } = services;
  const isSignedIn = useStore(session.store, (state) => state.status === 'signedIn');

  const signIn = useMutation({
    async mutationFn(role: keyof typeof testLogins) {
      const { data } = await signInWithPassword({ body: testLogins[role] });
      await session.endSession();
      await session.startSession(data);
    },
    onSuccess: onDone,
  });
  const emitPush = useMutation({
    async mutationFn() {
      const [race] = (await getMyRaces()).data.registered;
      if (!race) throw new Error('Register for a race first: the push event opens it.');
      adapters.push.emitMessage({ type: 'result', raceId: race.id, raceName: race.name });
    },
    onSuccess: onDone,
  });
  const error = signIn.error ?? emitPush.error;

  return (
    <PanelSection title="Demo accounts">
      <Row gap={8}>
        {(['runner', 'organizer'] as const).map((role) => (
          <Column key={role} flex={1}>
            <ActionButton
              isCompact
              variant="secondary"
              label={`Demo ${role}`}
              isBusy={signIn.isPending && signIn.variables === role}
              onPress={() => signIn.mutate(role)}
            />
          </Column>
        ))}
      </Row>
      {isSignedIn ? (
        <ActionButton
          isCompact
          variant="secondary"
          icon="notifications-outline"
          label="Send a result push"
          isBusy={emitPush.isPending}
          onPress={() => emitPush.mutate()}
        />
      ) : null}
      {error ? (
        <AppText variant="caption" color="danger">
          {error.message}
        </AppText>
      ) : null}
    </PanelSection>
  );
}
