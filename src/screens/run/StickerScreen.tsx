import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { LOCAL_MUTATION_OPTIONS } from '../../api/queryClient';
import {
  ActionButton,
  AppText,
  Column,
  QueryContent,
  Screen,
  ScreenScroll,
  SegmentedControl,
  SkeletonBlock,
  TopBar,
} from '../../components/common';
import { PermissionSheet } from '../../components/running/PermissionSheet';
import { Sticker, STICKER_COLORS, STICKER_PIXEL_SIZE, type StickerColor } from '../../components/running/Sticker';
import type { SummaryRun } from '../../domain/runSummary';
import { useBanner } from '../../hooks/useBanner';
import { useServices } from '../../hooks/useServices';
import { useSummaryRun } from '../../hooks/useSummaryRun';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';
import { radius } from '../../theme';

function StickerEditor({ run }: { run: SummaryRun }): ReactElement {
  const { imageCapture, photoLibrary, sharing } = useServices().adapters;
  const showBanner = useBanner();
  const stickerView = useRef<View>(null);
  const [color, setColor] = useState<StickerColor>('orange');

  function captureSticker(): Promise<string> {
    if (!stickerView.current) throw new Error('captureSticker was called while the sticker is not mounted');
    return imageCapture.capturePng(stickerView.current, STICKER_PIXEL_SIZE);
  }

  const share = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: async () => sharing.shareImage(await captureSticker()),
    onError: () => showBanner({ tone: 'danger', title: t('summary.sticker.shareFailed') }),
  });
  const save = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: async () => photoLibrary.saveImage(await captureSticker()),
    onSuccess: (outcome) => {
      if (outcome === 'saved') showBanner({ tone: 'success', title: t('summary.sticker.saved') });
    },
    onError: () => showBanner({ tone: 'danger', title: t('summary.sticker.saveFailed') }),
  });

  return (
    <>
      <Sticker ref={stickerView} color={color} run={run} />
      <SegmentedControl
        label={t('summary.sticker.color')}
        options={STICKER_COLORS.map((value) => ({ value, label: t(`summary.sticker.colors.${value}`) }))}
        value={color}
        onChange={setColor}
      />
      <AppText variant="caption" color="textMuted" align="center" style={styles.hint}>
        {t('summary.sticker.hint')}
      </AppText>
      <Column gap={8}>
        <ActionButton
          icon="share-outline"
          label={t('summary.sticker.share')}
          isBusy={share.isPending}
          onPress={share.mutate}
        />
        <ActionButton
          isCompact
          variant="secondary"
          icon="download-outline"
          label={t('summary.sticker.save')}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      </Column>
      {save.data === 'permissionDenied' && <PermissionSheet refusal="photos" onClose={save.reset} />}
    </>
  );
}

export function StickerScreen({ route }: StackScreenProps<'Sticker'>): ReactElement {
  const query = useSummaryRun(route.params.runId);
  return (
    <Screen>
      <TopBar leading="close" title={t('summary.sticker.title')} />
      <ScreenScroll alwaysBounceVertical={false}>
        <QueryContent
          query={query}
          errorTitle={t('summary.loadFailed')}
          skeleton={<SkeletonBlock height={470} borderRadius={radius.panel} />}
        >
          {(run) => <StickerEditor run={run} />}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: 8 },
});
