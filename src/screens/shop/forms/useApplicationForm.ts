import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema } from '../../../../domain/api/yup';
import type { Product, TermsOf } from '../../../../domain/products/products';
import { useRefusedFields } from '../../../helper/useRefusedFields';
import { useAutosave, useDraft } from '../../../hooks/useDraft';
import { useLanguage } from '../../../i18n/useLanguage';
import { useSaveApplicationMutation } from '../../../store/api/products';

export interface FormProps<P extends Product> {
  conditions: TermsOf[P]['conditions'];
  saved?: TermsOf[P]['params'];
}

interface Options<Values> {
  product: Product;
  schema: AnyObjectSchema;
  initial: Values;
  /** The initial values come from an application, so they win over the draft. */
  resumed: boolean;
  toParams(values: Values): object;
}

export const useProductDraft = <Values>(product: Product) =>
  useDraft<Values>(`application/${product}`);

export function useApplicationForm<Values extends FieldValues>({
  product,
  schema,
  initial,
  resumed,
  toParams,
}: Options<Values>) {
  const navigation = useNavigation();
  const language = useLanguage();
  const draft = useProductDraft<Values>(product);
  const [defaultValues] = useState(() => (!resumed && draft.read()) || initial);
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema, undefined, { raw: true }) as Resolver<Values>,
    mode: 'onTouched',
  });
  useAutosave(form, draft);

  const showRefusedFields = useRefusedFields(form);
  const [save] = useSaveApplicationMutation();
  const [failure, setFailure] = useState<unknown>();

  const submit = form.handleSubmit(async values => {
    setFailure(undefined);
    try {
      const { id } = await save({
        body: { product, params: toParams(values), language },
      }).unwrap();
      navigation.navigate('Application', { id });
    } catch (error) {
      if (!showRefusedFields(error)) setFailure(error);
    }
  });

  return { product, form, failure, submit: () => void submit() };
}

export type ApplicationForm<Values extends FieldValues> = ReturnType<
  typeof useApplicationForm<Values>
>;
