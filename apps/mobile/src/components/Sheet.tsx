import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutHeight } from '../hooks/useLayoutHeight';
import { colors, radii, shadows, spacing } from '../themes';
import { FieldScrollView } from './FieldScrollView';

const HANDLE_HEIGHT = 20;
const ANIMATION_CONFIG = { duration: 250 };

// The library's own handle and background carry English accessibility labels.
function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

export interface SheetProps {
  /** The height that stays uncovered below the top safe-area inset. */
  minTopGap: number;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  /** The reported height includes the bottom safe-area inset. */
  onHeightChange?: (height: number) => void;
  /** When set, a downward drag closes the sheet. */
  onDragClose?: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({ minTopGap, footer, onHeightChange, onDragClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const [containerHeight, handleContainerLayout] = useLayoutHeight();
  const [contentHeight, handleContentLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const maxHeight = Math.max(HANDLE_HEIGHT, containerHeight - insets.top - minTopGap);
  const height = Math.min(maxHeight, HANDLE_HEIGHT + contentHeight + footerHeight);

  useEffect(() => {
    if (contentHeight > 0) onHeightChange?.(height);
  }, [contentHeight, height, onHeightChange]);

  return (
    <View style={styles.container} onLayout={handleContainerLayout}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        snapPoints={[height]}
        enableDynamicSizing={false}
        animateOnMount={false}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={onDragClose !== undefined}
        onClose={onDragClose}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
      >
        <FieldScrollView
          component={BottomSheetScrollView}
          contentStyle={styles.content}
          hasFooter={Boolean(footer)}
          onContentLayout={handleContentLayout}
        >
          {children}
        </FieldScrollView>
        <View style={{ paddingBottom: insets.bottom }} onLayout={handleFooterLayout}>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 10 },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.outlineStrong,
  },
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.gap,
  },
  footer: { gap: spacing.small },
});
