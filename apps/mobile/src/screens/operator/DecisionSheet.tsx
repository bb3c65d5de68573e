import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/ReasonSheet';

const SUBMIT_VARIANTS = {
  'accounts.suspend': 'danger',
  'accounts.reinstate': 'primary',
  'drivers.reject': 'danger',
  'rides.cancel': 'danger',
  'rides.finish': 'primary',
} as const;

interface DecisionSheetProps {
  /** The key of the decision's texts. */
  decision: keyof typeof SUBMIT_VARIANTS;
  /** `context` selects the variant of a text with that suffix, where there is one. */
  textValues: { name?: string; fare?: string; context?: 'deleted' };
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason that the server records with an operator's decision. */
export function DecisionSheet({ decision, textValues, onSubmit, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const presetReasons = t(`operator.${decision}.reasons`, { returnObjects: true });

  return (
    <ReasonSheet
      title={t(`operator.${decision}.title`, textValues)}
      message={t(`operator.${decision}.message`, textValues)}
      reasons={[
        ...presetReasons.map((label) => ({ value: label, label })),
        { value: 'other', label: t('common.otherReason') },
      ]}
      submitLabel={t(`operator.${decision}.submit`, textValues)}
      submitVariant={SUBMIT_VARIANTS[decision]}
      onSubmit={({ text }) => onSubmit(text)}
      onClose={onClose}
    />
  );
}
