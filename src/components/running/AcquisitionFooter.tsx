import type { ReactElement } from 'react';

import { START_ANYWAY_DELAY_S } from '../../domain/acquisitionState';
import { formatElapsedTime } from '../../domain/format';
import { t } from '../../i18n';
import { AppText, Column, Icon, ProgressBar, Row } from '../common';

export function StartAnywayCountdown({ remainingS }: { remainingS: number }): ReactElement {
  return (
    <Column gap={8}>
      <Row gap={8}>
        <Column flex={1}>
          <AppText variant="caption" color="textMuted">
            {t('run.gps.countdown')}
          </AppText>
        </Column>
        <AppText variant="captionStrong">{formatElapsedTime(remainingS)}</AppText>
      </Row>
      <ProgressBar
        label={t('run.gps.countdown')}
        fraction={1 - remainingS / START_ANYWAY_DELAY_S}
        color="textMuted"
        height={4}
      />
    </Column>
  );
}

export function BackgroundLocationStatus({ isAllowed }: { isAllowed: boolean }): ReactElement {
  return (
    <Row gap={8} justify="center">
      <Icon
        name={isAllowed ? 'checkmark-circle' : 'alert-circle'}
        size={18}
        color={isAllowed ? 'success' : 'warning'}
      />
      <AppText variant="caption" color={isAllowed ? 'textMuted' : 'warning'} style={{ flexShrink: 1 }}>
        {t(isAllowed ? 'run.gps.backgroundAllowed' : 'run.gps.backgroundRefused')}
      </AppText>
    </Row>
  );
}
