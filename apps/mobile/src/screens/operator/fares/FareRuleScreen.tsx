import {
  apiRoutes,
  formatCents,
  MAX_SEARCH_RADIUS_KM,
  type FareRates,
  type FareRule,
} from '@pertinho/shared';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Switch } from '../../../components/Switch';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/toasts';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { formatCity } from '../../../formatting/names';
import { useApiMutation } from '../../../hooks/apiHooks';
import { useFormSubmission, useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../themes';
import { OperatorTopBar } from '../OperatorTopBar';
import { FareConfirmation } from './FareConfirmation';
import { fareFormSchema, getFareFormValues, RATE_NAMES, rateTextsSchema } from './fareForm';
import {
  calculateExampleFareCents,
  formatExampleRide,
  isFareUnusual,
  TYPICAL_RIDE,
} from './exampleFares';

// Scaled with the text, so that large text gets one column and no digit is cut off.
const MIN_RATE_FIELD_WIDTH = 140;

/** `rates` is undefined while an amount is missing or invalid. */
function ExampleFare({ rates, previousRates }: { rates?: FareRates; previousRates?: FareRates }) {
  const { t } = useTranslation();
  const isUnusual = rates && isFareUnusual(rates, previousRates);

  return (
    <View accessible style={styles.example}>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('operator.fares.sample')}: {formatExampleRide(TYPICAL_RIDE)}
      </AppText>
      <AppText
        variant="figureLarge"
        color={isUnusual ? 'error' : 'onPrimaryContainer'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {rates ? formatCents(calculateExampleFareCents(rates, TYPICAL_RIDE)) : 'R$ –'}
      </AppText>
    </View>
  );
}

export function FareRuleScreen({ navigation, route }: ScreenProps<'FareRule'>) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { city, category, rule: previousRule } = route.params;
  const params = { cityId: city.id, category };
  const form = useSchemaForm(fareFormSchema, getFareFormValues(previousRule));
  const values = useWatch({ control: form.control });
  const { field: activeField } = useController({ control: form.control, name: 'active' });
  const [unconfirmedRule, setUnconfirmedRule] = useState<FareRule | null>(null);
  const { submitForm } = useFormSubmission(form, (input) =>
    setUnconfirmedRule({ ...params, ...input }),
  );
  const { mutateAsync: saveRule, isSuccess: isSaved } = useApiMutation(apiRoutes.saveFareRule, {
    invalidates: [apiRoutes.listFareRules],
    onSuccess: () => showToast(t('operator.fares.saved')),
  });

  // In an effect, so that `UnsavedChangesGuard` has released the screen first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={
        <OperatorTopBar title={t(`common.category.${category}`)} subtitle={formatCity(city)} />
      }
      footer={
        <Row>
          <ExampleFare
            rates={rateTextsSchema.safeParse(values).data}
            previousRates={previousRule}
          />
          <Button label={t('common.save')} style={styles.saveButton} onPress={submitForm} />
        </Row>
      }
    >
      <Card>
        <ListRow
          title={t('operator.fares.active')}
          subtitle={t(
            activeField.value ? 'operator.fares.activeHint' : 'operator.fares.inactiveHint',
          )}
          trailing={
            <Switch
              label={t('operator.fares.active')}
              value={activeField.value}
              onChange={activeField.onChange}
            />
          }
        />
      </Card>
      <View style={styles.rates}>
        {RATE_NAMES.map((name, index) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`operator.fares.${name}.label`)}
            prefix="R$"
            placeholder="0,00"
            isMonospace
            inputMode="decimal"
            autoComplete="off"
            selectTextOnFocus
            enterKeyHint="next"
            submitBehavior="submit"
            style={[styles.rate, { minWidth: MIN_RATE_FIELD_WIDTH * fontScale }]}
            onSubmitEditing={() => form.setFocus(RATE_NAMES[index + 1] ?? 'searchRadiusKm')}
          />
        ))}
      </View>
      <TextField
        form={form}
        name="searchRadiusKm"
        label={t('operator.fares.searchRadius')}
        hint={t('operator.fares.searchRadiusHint', { maxKm: MAX_SEARCH_RADIUS_KM })}
        prefix="km"
        isMonospace
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {unconfirmedRule && (
        <FareConfirmation
          cityName={city.name}
          rule={unconfirmedRule}
          previousRule={previousRule}
          onConfirm={() => saveRule({ params, body: unconfirmedRule })}
          onClose={() => setUnconfirmedRule(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  example: { flex: 1 },
  saveButton: { minWidth: 120 },
  rates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  rate: { flexGrow: 1, flexBasis: '40%' },
});
