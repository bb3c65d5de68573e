import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useLayoutHeight } from '../../../hooks/useLayoutHeight';
import { usePhotoSource } from '../../../hooks/usePhotoSource';
import { colors, spacing } from '../../../themes';

const QUARTER_TURN_DEG = 90;

/** Fills its parent. It rotates too, because a document is often photographed sideways. */
export function ZoomablePhoto({ url, label }: { url: string; label: string }) {
  const { t } = useTranslation();
  const source = usePhotoSource(url);
  const { width } = useWindowDimensions();
  const [height, handleLayout] = useLayoutHeight();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [rotationDeg, setRotationDeg] = useState(0);

  const isSideways = rotationDeg % 180 !== 0;
  const bounds = isSideways ? { width: height, height: width } : { width, height };
  const photoSize = fitContainer(aspectRatio ?? 1, bounds);
  const rotatedSize = isSideways ? { width: photoSize.height, height: photoSize.width } : photoSize;

  if (hasFailed) {
    return (
      <View style={[styles.viewport, styles.failure]}>
        <Notice
          icon="image-broken-variant"
          message={t('operator.drivers.photoFailed')}
          action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }

  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      <ResumableZoom key={rotationDeg} extendGestures>
        <View style={[styles.frame, rotatedSize]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            cachePolicy="memory"
            // Decoded at the size of the view, the photo would blur when zoomed.
            allowDownscaling={false}
            style={[photoSize, { transform: [{ rotate: `${rotationDeg}deg` }] }]}
            onLoad={({ source: image }) => setAspectRatio(image.width / image.height)}
            onError={() => setHasFailed(true)}
          />
        </View>
      </ResumableZoom>
      {aspectRatio === null && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.inverseOnSurface}
          style={StyleSheet.absoluteFill}
        />
      )}
      <IconButton
        icon="rotate-right"
        variant="floating"
        isRound
        label={t('operator.drivers.rotatePhoto')}
        style={styles.rotateButton}
        onPress={() => setRotationDeg(rotationDeg + QUARTER_TURN_DEG)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.onSurface },
  failure: { justifyContent: 'center', padding: spacing.screen },
  frame: { alignItems: 'center', justifyContent: 'center' },
  rotateButton: { position: 'absolute', right: spacing.screen, bottom: spacing.gap },
});
