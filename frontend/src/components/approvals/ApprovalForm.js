import { CURRENCIES, normalizeText, parseAmount, TEXT_RULES } from '@kwitek/common';
import { getLocales } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useCreateApprovalMutation, useDecideApprovalMutation } from '../../api/approval.api';
import { currencyUsed, selectLastCurrency } from '../../store/settings/preferences.slice';
import { formatTicketName } from '../../utils/ticketName';
import { useRecordForm } from '../forms/useRecordForm';
import Button from '../ui/Button';
import ControlledInput from '../ui/ControlledInput';
import FormScreen from '../ui/FormScreen';
import IconText from '../ui/IconText';
import ScreenHeader from '../ui/ScreenHeader';
import AmountField from './AmountField';

const DEFAULT_CURRENCY = 'EUR';

function getDeviceCurrency() {
  const [{ currencyCode }] = getLocales();
  return CURRENCIES.some(({ code }) => code === currencyCode) ? currencyCode : DEFAULT_CURRENCY;
}

export default function ApprovalForm({ ticket }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const lastCurrency = useSelector(selectLastCurrency);
  const [createApproval] = useCreateApprovalMutation();
  const [decideApproval] = useDecideApprovalMutation();
  const form = useForm({
    defaultValues: { text: '', amount: '', currency: lastCurrency ?? getDeviceCurrency() },
  });

  function convertToFields({ text, amount, currency }) {
    const amountMinorUnits = parseAmount(amount, currency, i18n.language);
    return {
      text: normalizeText(text, TEXT_RULES.approval),
      amountMinorUnits,
      currency: amountMinorUnits === null ? null : currency,
    };
  }

  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    isNew: true,
    toFields: convertToFields,
    createRecord: (body) => createApproval({ ticketId: ticket.id, ...body }).unwrap(),
    // An approval is immutable, so a correction after a lost response withdraws it and asks again.
    deleteRecord: ({ id }) =>
      decideApproval({ approvalId: id, ticketId: ticket.id, status: 'withdrawn' }).unwrap(),
    onSaved: ({ currency }) => currency && dispatch(currencyUsed(currency)),
  });

  return (
    <FormScreen
      header={
        <ScreenHeader title={t('approvals.title')} subtitle={formatTicketName(ticket)} hasCloseButton />
      }
      footer={<Button label={t('approvals.form.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ControlledInput
        control={form.control}
        name="text"
        textRule={TEXT_RULES.approval}
        label={t('approvals.form.text')}
        placeholder={t('approvals.form.textPlaceholder')}
        multiline
        autoFocus
      />
      <AmountField form={form} />
      <IconText icon="lock-closed-outline">{t('approvals.form.notice')}</IconText>
      {overlays}
    </FormScreen>
  );
}
