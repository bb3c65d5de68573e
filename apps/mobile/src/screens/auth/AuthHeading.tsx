import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../themes';

export function AuthHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View style={styles.heading}>
      <AppText variant="display" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6, paddingVertical: spacing.small } });
