import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  ActionButton,
  AppText,
  Column,
  ErrorNotice,
  Icon,
  IconDisc,
  ListCard,
  Row,
  Screen,
  ScreenScroll,
} from '../../components/common';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';
import { giveLocationConsent } from '../../services/account';
import { createThemedStyles, radius, space } from '../../theme';

const FACTS = [
  { key: 'tracking', icon: 'navigate-outline' },
  { key: 'notification', icon: 'notifications-outline' },
  { key: 'retention', icon: 'time-outline' },
  { key: 'control', icon: 'shield-checkmark-outline' },
] as const;

export function ConsentScreen({ navigation }: StackScreenProps<'Consent'>): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const services = useServices();
  const userId = useProfile().id;
  const consent = useMutation({ mutationFn: () => giveLocationConsent(services, userId) });

  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        {!isShortScreen && (
          <View style={styles.badge}>
            <Icon name="location" size={28} color="onBrand" />
          </View>
        )}
        <Column gap={8}>
          <AppText role="heading" variant={isShortScreen ? 'displayMd' : 'displayLg'}>
            {t('auth.consent.title')}
          </AppText>
          <AppText color="textMuted">{t('auth.consent.message')}</AppText>
        </Column>
        <ListCard style={styles.facts}>
          {FACTS.map(({ key, icon }) => (
            <Row
              key={key}
              accessible
              gap={12}
              align="flex-start"
              style={[styles.fact, isShortScreen && styles.compactFact]}
            >
              <IconDisc icon={icon} tone="brand" />
              <Column flex={1} gap={2}>
                <AppText variant="bodyStrong">{t(`auth.consent.${key}.title`)}</AppText>
                <AppText variant="caption" color="textMuted">
                  {t(`auth.consent.${key}.message`)}
                </AppText>
              </Column>
            </Row>
          ))}
        </ListCard>
        <ErrorNotice title={t('auth.consent.failed')} error={consent.error} />
        {/* The actions scroll with the facts, so a small phone shows every fact before Accept. */}
        <Column gap={6} style={styles.actions}>
          <ActionButton
            label={t('auth.consent.accept')}
            isBusy={consent.isPending}
            onPress={() => consent.mutate(undefined, { onSuccess: () => navigation.goBack() })}
          />
          <ActionButton
            variant="text"
            label={t('common.notNow')}
            isDisabled={consent.isPending}
            onPress={navigation.goBack}
          />
          <AppText variant="caption" color="textMuted" align="center">
            {t('auth.consent.consequence')}
          </AppText>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: 20, paddingBottom: 12 },
  badge: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  facts: { marginTop: 6 },
  fact: { paddingVertical: 14, paddingHorizontal: space.cardPadding },
  compactFact: { paddingVertical: 10 },
  actions: { marginTop: 'auto' },
}));
