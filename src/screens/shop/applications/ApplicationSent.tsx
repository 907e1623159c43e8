import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import { useAppNavigation } from '../../../navigation/routes';
import Button from '../../components/Button';
import ResultScreen from '../../components/ResultScreen';
import DocumentList from '../../signatures/DocumentList';
import { useProductDraft } from '../forms/useApplicationForm';
import ApplicationCard from './ApplicationCard';
import ReviewProgress from './ReviewProgress';

const FINISHED_STEPS = ['Product', 'ProductForm', 'Application'];

const ApplicationSent = ({ application }: { application: Application }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useProductDraft(application.product);

  // Going back must not lead through the form to a second application.
  useEffect(() => {
    draft.clear();
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ name }) => !FINISHED_STEPS.includes(name),
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }, [draft, navigation]);

  return (
    <ResultScreen
      status="success"
      title={t('products.sent.title')}
      subtitle={t('products.sent.message')}
      footer={
        <Button
          label={t('products.sent.action')}
          onPress={() => navigation.popTo('Applications')}
        />
      }
    >
      <ApplicationCard application={application}>
        <ReviewProgress application={application} />
      </ApplicationCard>
      <DocumentList subject={application} />
    </ResultScreen>
  );
};

export default ApplicationSent;
