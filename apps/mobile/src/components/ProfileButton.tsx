import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useUser } from '../hooks/UserContext';
import { Avatar } from './Avatar';

/** The dark avatar of a landing screen's top bar. */
export function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  return (
    <Pressable
      role="button"
      aria-label={t('common.drawer.profile')}
      onPress={() => navigation.navigate('Profile')}
      style={({ pressed }) => pressed && { opacity: 0.7 }}
    >
      <Avatar user={user} variant="dark" />
    </Pressable>
  );
}
