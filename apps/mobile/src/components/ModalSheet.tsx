import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../themes';
import { AppText } from './AppText';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenOverlay } from './ScreenOverlay';
import { Sheet } from './Sheet';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  /** Makes the sheet ask before it closes. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function ModalSheet({
  title,
  onClose,
  hasUnsavedInput = false,
  footer,
  children,
}: ModalSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedInput ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <ScreenOverlay label={title} onDismiss={requestClose}>
        <Sheet
          minTopGap={spacing.gap}
          footer={footer}
          onDragClose={hasUnsavedInput ? undefined : onClose}
        >
          <Row>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="plain"
              color="onSurfaceVariant"
              style={styles.closeButton}
              onPress={requestClose}
            />
          </Row>
          {children}
        </Sheet>
      </ScreenOverlay>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  closeButton: { marginVertical: -spacing.tiny, marginRight: -spacing.small },
});
