import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PRODUCT_RULES } from '../../../../domain/products/products';
import { useErrorText } from '../../../helper/useErrorText';
import { useLanguage } from '../../../i18n/useLanguage';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import type { ApplicationForm } from './useApplicationForm';

interface Props<Values extends FieldValues> {
  application: ApplicationForm<Values>;
  hero?: ReactNode;
  children: ReactNode;
}

const FormFrame = <Values extends FieldValues>({
  application: { product, form, failure, submit },
  hero,
  children,
}: Props<Values>) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const errorText = useErrorText();
  const { isSubmitting, submitCount, errors } = form.formState;
  // The field at fault may have scrolled out of sight.
  const incomplete = submitCount > 0 && Object.keys(errors).length > 0;

  const footer = (
    <>
      {(incomplete || !!failure) && (
        <Notice
          tone="error"
          message={
            incomplete ? t('products.form.incomplete') : errorText(failure)
          }
        />
      )}
      <Button
        label={t('common.continue')}
        loading={isSubmitting}
        needsNetwork
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={PRODUCT_RULES[product].name[language]}
        hero={hero}
        footer={footer}
      >
        {children}
      </Screen>
    </FormProvider>
  );
};

export default FormFrame;
