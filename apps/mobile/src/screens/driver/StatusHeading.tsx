import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, type Tone } from '../../themes';

interface StatusHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

/** Centred in the height that the rest of the screen leaves free. */
export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps) {
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={76} />
      <AppText variant="display" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
});
