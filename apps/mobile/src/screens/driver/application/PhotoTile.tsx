import type { PhotoKind } from '@pertinho/shared';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../../api/apiError';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SERVER_ERROR_TYPE } from '../../../hooks/useSchemaForm';
import { colors, radii, spacing } from '../../../themes';
import type { PhotoField } from './usePhotoField';

const PHOTO_ICONS: Record<PhotoKind, IconName> = {
  face: 'face-recognition',
  licence: 'card-account-details-outline',
  vehicle: 'car-outline',
};

function PhotoStatus({ field: { kind, upload, isUploaded, fieldError } }: { field: PhotoField }) {
  const { t } = useTranslation();
  const errorMessage =
    fieldError?.type === SERVER_ERROR_TYPE ? fieldError.message : t('driver.photo.required');
  useAnnouncement(fieldError && `${t(`driver.photo.${kind}.title`)}: ${errorMessage}`);

  if (upload.isUploading) {
    return (
      <>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('common.photo.uploading')}
        </AppText>
        <ProgressBar label={t('common.photo.uploading')} fraction={upload.fraction} />
      </>
    );
  }

  const isComplete = isUploaded && !fieldError;
  return (
    <>
      <AppText variant="caption" color="onSurfaceVariant">
        {t(isComplete ? 'driver.photo.replace' : `driver.photo.${kind}.hint`)}
      </AppText>
      {isComplete ? (
        <Pill tone="success" icon="check" label={t('driver.photo.uploaded')} />
      ) : (
        <AppText variant="captionStrong" color={fieldError ? 'error' : 'primary'}>
          {fieldError ? errorMessage : t('driver.photo.add')}
        </AppText>
      )}
    </>
  );
}

/** A photo that the server refused must be replaced. After any other failure it is sent again. */
function UploadFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const message = isRefusal(error) ? error.message : t('common.photo.uploadFailed');
  useAnnouncement(message);

  return (
    <>
      <AppText variant="caption" color="error">
        {message}
      </AppText>
      {isRefusal(error) ? (
        <Pill tone="error" icon="camera-outline" label={t('driver.photo.chooseAnother')} />
      ) : (
        <Pill tone="error" icon="refresh" label={t('common.retry')} />
      )}
    </>
  );
}

export function PhotoTile({ field }: { field: PhotoField }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { kind, source, upload, fieldError } = field;
  const title = t(`driver.photo.${kind}.title`);

  function handlePress() {
    if (upload.error && !isRefusal(upload.error)) upload.retryUpload();
    else if (!upload.isUploading) setIsPicking(true);
  }

  return (
    <>
      <Card
        aria-busy={upload.isUploading}
        style={[styles.tile, (fieldError || upload.error) && styles.invalid]}
        onPress={handlePress}
      >
        <View style={styles.preview}>
          <Icon name={PHOTO_ICONS[kind]} size={38} color="onPrimaryContainer" />
          {source && (
            <Image
              source={source}
              // A document must not stay in the disk cache after its owner signs out.
              cachePolicy="memory"
              // The driver checks here that the whole licence or vehicle is in the photo.
              contentFit={kind === 'face' ? 'cover' : 'contain'}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          {upload.error ? <UploadFailure error={upload.error} /> : <PhotoStatus field={field} />}
        </View>
      </Card>
      {isPicking && (
        <PhotoSourceSheet
          title={title}
          isSelfie={kind === 'face'}
          onPick={field.replacePhoto}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 120, flexDirection: 'row', gap: spacing.card, padding: spacing.small },
  invalid: { borderColor: colors.error },
  preview: {
    width: 102,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, justifyContent: 'center', gap: spacing.tiny, paddingRight: spacing.small },
});
