import { SIGN_IN_CODE_LENGTH } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../themes';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so that paste and SMS autofill deliver the whole code. */
export function CodeInput({ code, onChange }: CodeInputProps) {
  const { t } = useTranslation();

  return (
    <View>
      <Row aria-hidden gap={spacing.small}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={styles.cell}>
            <View style={[styles.box, index === code.length && styles.currentBox]}>
              <AppText variant="figureLarge">{code[index]}</AppText>
            </View>
            <View style={[styles.underline, index < code.length && styles.filledUnderline]} />
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: 6 },
  box: {
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  currentBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  underline: {
    height: 4,
    marginHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.disabled,
  },
  filledUnderline: { backgroundColor: colors.primary },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The tiny font keeps a tap from
  // moving the caret between the digits.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    fontSize: 1,
    color: colors.transparent,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
