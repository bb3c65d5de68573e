import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../device/DeviceServicesContext';
import type { ImageSource, PickedImage } from '../device/types';
import { Card } from './Card';
import { Divider } from './Divider';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { Notice } from './Notice';

interface PhotoSourceSheetProps {
  title: string;
  /** Opens the front camera. */
  isSelfie?: boolean;
  onPick: (image: PickedImage) => void;
  /** Called on dismissal, and after `onPick`. */
  onClose: () => void;
}

export function PhotoSourceSheet({
  title,
  isSelfie = false,
  onPick,
  onClose,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { imagePicker } = useDeviceServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickImage(source: ImageSource) {
    const result = await imagePicker.pickImage(source);
    setIsPermissionDenied(result.status === 'permissionDenied');
    if (result.status !== 'picked') return;
    onPick(result.image);
    onClose();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <Card>
        <ListRow
          icon="camera-outline"
          tone="success"
          title={t('common.photo.take')}
          onPress={() => pickImage(isSelfie ? 'frontCamera' : 'camera')}
        />
        <Divider />
        <ListRow
          icon="image-outline"
          tone="success"
          title={t('common.photo.choose')}
          onPress={() => pickImage('gallery')}
        />
      </Card>
      {isPermissionDenied && (
        <Notice
          message={t('common.photo.permissionDenied')}
          action={{ label: t('common.openSettings'), onPress: () => imagePicker.openSettings() }}
        />
      )}
    </ModalSheet>
  );
}
