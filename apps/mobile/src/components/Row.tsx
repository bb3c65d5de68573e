import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../themes';

export function Row({ gap = spacing.gap, style, ...viewProps }: ViewProps & { gap?: number }) {
  return <View style={[styles.row, { gap }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
