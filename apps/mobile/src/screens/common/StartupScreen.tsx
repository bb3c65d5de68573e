import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Wordmark } from '../../components/Wordmark';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { selectIsDisconnected } from '../../store/statusSelectors';
import { spacing } from '../../themes';

/** Shown while the session is restored, which needs the server if the phone has no saved state. */
export function StartupScreen() {
  const { t } = useTranslation();
  const { reconnect } = useAppClient();
  const isDisconnected = useAppState(selectIsDisconnected);

  return (
    <View style={styles.screen}>
      <Wordmark size={40} />
      <View>
        {isDisconnected ? (
          <Button size="small" label={t('common.retry')} onPress={reconnect} />
        ) : (
          <LoadingState />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.section },
});
