import { useTranslation } from 'react-i18next';
import { ProfileButton } from '../../components/ProfileButton';
import { TopBar } from '../../components/TopBar';

export function DriverTopBar() {
  const { t } = useTranslation();

  return (
    <TopBar
      variant="gradient"
      leading="menu"
      subtitle={t('common.role.driver')}
      trailing={<ProfileButton />}
    />
  );
}
