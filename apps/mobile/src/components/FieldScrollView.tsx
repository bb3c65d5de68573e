import type { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLayoutHeight } from '../hooks/useLayoutHeight';
import { colors, spacing } from '../themes';

/** A field passes its container when it gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FieldScrollViewProps extends Pick<ScrollViewProps, 'refreshControl'> {
  component?: typeof ScrollView | typeof BottomSheetScrollView;
  contentStyle: StyleProp<ViewStyle>;
  /** Draws a hairline above the footer that follows, while the content continues below it. */
  hasFooter?: boolean;
  onContentLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/**
 * Centres the focused field, with its label and error, also after the keyboard shrinks the view.
 * react-hook-form focuses the first invalid field, so a failed submission scrolls to it.
 */
export function FieldScrollView({
  component = ScrollView,
  contentStyle,
  hasFooter = false,
  onContentLayout,
  refreshControl,
  children,
}: FieldScrollViewProps) {
  const ScrollComponent = component as typeof ScrollView;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const [viewportHeight, measureViewport] = useLayoutHeight();
  const [contentHeight, measureContent] = useLayoutHeight();
  // The content's bottom padding can be out of view with nothing hidden.
  const isOverflowing = contentHeight - spacing.screen > viewportHeight;

  const centerField = useCallback((field: View | null) => {
    fieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top - (viewportHeightRef.current - height) / 2;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }, []);

  function handleLayout(event: LayoutChangeEvent) {
    measureViewport(event);
    viewportHeightRef.current = event.nativeEvent.layout.height;
    centerField(fieldRef.current);
  }

  function handleContentLayout(event: LayoutChangeEvent) {
    measureContent(event);
    onContentLayout?.(event);
    centerField(fieldRef.current);
  }

  return (
    <>
      <ScrollComponent
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
        refreshControl={refreshControl}
        onLayout={handleLayout}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={contentStyle}
          onLayout={handleContentLayout}
        >
          <FocusedFieldContext value={centerField}>{children}</FocusedFieldContext>
        </View>
      </ScrollComponent>
      {hasFooter && isOverflowing && <View style={styles.hairline} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  hairline: { height: 1, marginTop: -1, backgroundColor: colors.outlineStrong },
});
