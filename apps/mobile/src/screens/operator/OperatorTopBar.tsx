import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TopBar } from '../../components/TopBar';
import { useOpenEmergencies } from './alerts/openEmergencies';

interface OperatorTopBarProps {
  variant?: 'flat' | 'floating';
  title?: string;
  subtitle?: string;
}

/** Keeps an open emergency one tap away, whatever the operator is doing. */
export function OperatorTopBar(props: OperatorTopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emergencies = useOpenEmergencies();
  const [newestEmergency] = emergencies;

  const emergencyButton = newestEmergency && (
    <IconButton
      icon="shield-alert"
      color="error"
      variant={props.variant === 'floating' ? 'floating' : 'outlined'}
      label={t('operator.alerts.openEmergencies', { count: emergencies.length })}
      badgeCount={emergencies.length}
      onPress={() =>
        navigation.navigate('AlertDetails', { alertId: newestEmergency.id }, { pop: true })
      }
    />
  );
  return <TopBar {...props} trailing={emergencyButton} />;
}
