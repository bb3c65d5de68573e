import { categorySchema, type Vehicle } from '@pertinho/shared';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RadioChips } from '../../../components/RadioChips';
import { CATEGORY_ICONS } from '../../../components/rideIcons';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import type { ApplicationForm } from './applicationValues';

interface VehicleFieldsProps {
  form: ApplicationForm;
  onSubmit: () => unknown;
}

export function VehicleFields({ form, onSubmit }: VehicleFieldsProps) {
  const { t } = useTranslation();
  const { field: category } = useController({ control: form.control, name: 'vehicle.category' });

  function getColumnProps(key: keyof Vehicle, nextKey: keyof Vehicle) {
    return {
      form,
      name: `vehicle.${key}`,
      label: t(`driver.application.${key}`),
      autoCapitalize: 'words',
      autoComplete: 'off',
      autoCorrect: false,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(`vehicle.${nextKey}`),
      style: styles.column,
    } as const;
  }

  return (
    <>
      <RadioChips
        label={t('driver.application.category')}
        options={categorySchema.options.map((value) => ({
          value,
          label: t(`common.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category.value}
        onChange={category.onChange}
      />
      <Row style={styles.row}>
        <TextField {...getColumnProps('make', 'model')} />
        <TextField {...getColumnProps('model', 'colour')} />
      </Row>
      <Row style={styles.row}>
        <TextField {...getColumnProps('colour', 'year')} />
        <TextField
          {...getColumnProps('year', 'plate')}
          isMonospace
          inputMode="numeric"
          maxLength={4}
        />
      </Row>
      <TextField
        form={form}
        name="vehicle.plate"
        label={t('driver.application.plate')}
        placeholder="ABC1D23"
        isMonospace
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  column: { flex: 1 },
});
