import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { radii, sizes, spacing } from '../../themes';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarPickerProps {
  /** Names the group for screen readers. */
  label: string;
  /** 0 until a star is chosen. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ label, value, onChange }: StarPickerProps) {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();

  function selectStars(count: number) {
    playHaptic('selection');
    onChange(count);
  }

  return (
    <Row role="radiogroup" aria-label={label} gap={spacing.small}>
      {STAR_COUNTS.map((count) => {
        const isFilled = count <= value;
        return (
          <Card
            key={count}
            role="radio"
            aria-label={t('history.rating.stars', { count })}
            aria-checked={count === value}
            variant={isFilled ? 'selected' : 'plain'}
            style={styles.star}
            onPress={() => selectStars(count)}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={28}
              color={isFilled ? 'primary' : 'onSurfaceVariant'}
            />
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    flex: 1,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radii.input,
  },
});
