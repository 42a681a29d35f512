import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatInitials } from '../../domain/format';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius } from '../../theme';
import { AppText, Column, IconButton, Row } from '../common';
import { EditNameSheet } from './EditNameSheet';

export function ProfileHeader(): ReactElement {
  const styles = useStyles();
  const { displayName, email } = useProfile();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Row gap={16}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="displayMd" color="onBrand" allowFontScaling={false}>
          {formatInitials(displayName)}
        </AppText>
      </View>
      <Column flex={1} gap={2}>
        <AppText variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} numberOfLines={2}>
          {displayName}
        </AppText>
        {email ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        ) : null}
      </Column>
      <IconButton
        isFilled
        icon="pencil"
        iconSize={20}
        label={t('profile.editName.open')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditNameSheet onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
