import { formatAmount, parseAmount } from '@kwitek/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import ControlledInput from '../ui/ControlledInput';
import Pill from '../ui/Pill';
import CurrencySheet from './CurrencySheet';

const MAX_INPUT_LENGTH = 30;

/** Edits the form's typed `amount` and its `currency`, and shows the amount as it will be sent. */
export default function AmountField({ form: { control, getValues, setValue, clearErrors } }) {
  const { t, i18n } = useTranslation();
  const [amount, currency] = useWatch({ control, name: ['amount', 'currency'] });
  const currencySheet = useOverlay();
  const amountMinorUnits = parseAmount(amount, currency, i18n.language);

  function validateAmount(text) {
    const isValid = text.trim() === '' || parseAmount(text, getValues('currency'), i18n.language) !== null;
    return isValid ? null : { code: 'invalid_amount' };
  }

  function selectCurrency(code) {
    setValue('currency', code);
    clearErrors('amount');
  }

  function getHint() {
    if (amountMinorUnits === null) return null;
    return t('approvals.form.amountHint', {
      amount: formatAmount({ amountMinorUnits, currency }, i18n.language),
    });
  }

  return (
    <>
      <ControlledInput
        control={control}
        name="amount"
        validate={validateAmount}
        label={t('approvals.form.amount')}
        hint={getHint()}
        inputMode="decimal"
        maxLength={MAX_INPUT_LENGTH}
        trailing={
          <Pill
            label={currency}
            aria-label={`${t('approvals.currency.label')}: ${currency}`}
            color="text"
            isRaised
            hasChevron
            onPress={currencySheet.showOverlay}
          />
        }
      />
      {currencySheet.props.isVisible && (
        <CurrencySheet value={currency} onChange={selectCurrency} {...currencySheet.props} />
      )}
    </>
  );
}
