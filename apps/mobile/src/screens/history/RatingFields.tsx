import { MAX_COMMENT_LENGTH, getFirstName, type Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { useAppState } from '../../hooks/useAppState';
import { useUser } from '../../hooks/UserContext';
import { selectIsDisconnected } from '../../store/statusSelectors';
import { getOtherParty } from './endedRide';
import { StarPicker } from './StarPicker';
import type { RatingForm } from './useRatingForm';

export function RatingFields({ ride, rating }: { ride: Ride; rating: RatingForm }) {
  const { t } = useTranslation();
  const party = getOtherParty(ride, useUser().role);
  const isDisconnected = useAppState(selectIsDisconnected);
  const question = party?.name
    ? t('history.rating.question', { name: getFirstName(party.name) })
    : t('history.rating.anonymousQuestion');

  return (
    <Card>
      <Row gap={10}>
        {party && <Avatar user={party} />}
        <AppText role="heading" variant="title" style={styles.question}>
          {question}
        </AppText>
      </Row>
      <StarPicker
        label={question}
        value={rating.stars}
        onChange={(stars) => rating.form.setValue('stars', stars)}
      />
      {isDisconnected && <Notice icon="wifi-off" message={t('history.rating.offline')} />}
      <TextField
        form={rating.form}
        name="comment"
        label={t('history.rating.comment')}
        placeholder={t('history.rating.comment')}
        isLabelHidden
        multiline
        maxLength={MAX_COMMENT_LENGTH}
      />
    </Card>
  );
}

export function SubmitRatingButton({ rating }: { rating: RatingForm }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('history.rating.submit')}
      isDisabled={rating.stars === 0}
      isLoading={rating.isSubmitting}
      onPress={rating.submitForm}
    />
  );
}

const styles = StyleSheet.create({ question: { flex: 1 } });
