import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../themes';
import { FieldScrollView } from './FieldScrollView';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  /** Stays visible above the home bar or the keyboard. */
  footer?: ReactNode;
  /** False gives `children` the whole area with no padding, as a list needs. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The layout of a page or a form. `AppFrame` shrinks it while the keyboard is open. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {header}
      {isScrollable ? (
        <FieldScrollView
          contentStyle={styles.content}
          hasFooter={Boolean(footer)}
          refreshControl={refreshControl}
        >
          {children}
        </FieldScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.screen, paddingTop: spacing.small },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.card,
  },
});
