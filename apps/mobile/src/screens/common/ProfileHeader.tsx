import { formatPhone } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { RatingPill } from '../../components/RatingPill';
import { Row } from '../../components/Row';
import type { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useUser } from '../../hooks/UserContext';
import { colors, radii, spacing } from '../../themes';

interface ProfileHeaderProps {
  upload: ReturnType<typeof usePhotoUpload>;
  onPhotoPress: () => void;
}

export function ProfileHeader({ upload, onPhotoPress }: ProfileHeaderProps) {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Card variant="dark" style={styles.card}>
      <Row gap={spacing.screen}>
        <Pressable
          role="button"
          aria-label={t('account.profile.changePhoto')}
          disabled={upload.isUploading}
          onPress={onPhotoPress}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Avatar user={user} size={76} />
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={15} color="onPrimary" />
          </View>
        </Pressable>
        <View style={styles.details}>
          <AppText variant="titleLarge" color="inverseOnSurface">
            {user.name}
          </AppText>
          <AppText variant="figureSmall" color="inverseOnSurfaceVariant">
            {formatPhone(user.phone)}
          </AppText>
          <Row gap={6} style={styles.pills}>
            <Pill tone="success" label={t(`common.role.${user.role}`)} />
            {user.role !== 'operator' && <RatingPill rating={user.ratingAvg} />}
          </Row>
        </View>
      </Row>
      {upload.isUploading && (
        <ProgressBar
          label={t('common.photo.uploading')}
          fraction={upload.fraction}
          color="accent"
        />
      )}
      {upload.error && (
        <Notice
          tone="error"
          title={t('common.photo.uploadFailed')}
          message={getErrorMessage(upload.error)}
          action={{ label: t('common.retry'), onPress: upload.retryUpload }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.screen },
  pressed: { opacity: 0.7 },
  cameraBadge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onSurface,
    backgroundColor: colors.primary,
  },
  details: { flex: 1, gap: 2 },
  pills: { flexWrap: 'wrap', marginTop: 6 },
});
