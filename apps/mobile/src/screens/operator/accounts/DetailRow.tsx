import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible style={styles.row}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText variant="figureSmall" selectable>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
