import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge, Proof } from '../../../domain/auth/challenge';
import type { Signable } from '../../../domain/signatures/signature';
import AuthorisationButtons from '../auth/authorisation/AuthorisationButtons';
import AuthorisationCard from '../auth/authorisation/AuthorisationCard';
import { useAuthorisation } from '../auth/authorisation/useAuthorisation';
import Button from '../components/Button';
import Card from '../components/Card';
import Divider from '../components/Divider';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Text from '../components/Text';
import Timeline from '../components/Timeline';

interface Props<Subject> {
  subject: Subject;
  title: string;
  /** Says what is being signed. */
  summary: ReactNode;
  requestChallenge(): Promise<Challenge>;
  confirm(proof: Proof): Promise<Subject>;
  /** Reads the subject again; if it comes back signed, the result shows. */
  refetch(): unknown;
  renderResult(signed: Subject): ReactNode;
}

const SigningScreen = <Subject extends Signable>({
  subject,
  title,
  summary,
  requestChallenge,
  confirm,
  refetch,
  renderResult,
}: Props<Subject>) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [signed, setSigned] = useState<Subject>();
  const authorisation = useAuthorisation({
    requestChallenge,
    confirm,
    onAuthorised: setSigned,
    onUnknown: refetch,
    onRefused: refetch,
    codeOnly: true,
    enabled: !subject.signature,
  });

  if (signed || subject.signature) return renderResult(signed ?? subject);
  return (
    <Screen
      title={title}
      footer={
        authorisation.closed ? (
          <Button
            label={t('signatures.backToDocuments')}
            onPress={navigation.goBack}
          />
        ) : (
          <AuthorisationButtons
            authorisation={authorisation}
            label={t('signatures.sign')}
          />
        )
      }
    >
      <Card>
        {summary}
        <Divider />
        <Timeline
          steps={subject.documents.map(document => ({
            label: document.title,
            state: 'done',
          }))}
        />
        <Text variant="caption" tone="muted">
          {t('signatures.consent', { count: subject.documents.length })}
        </Text>
      </Card>
      {authorisation.failure?.code === 'tooManyWrongCodes' ? (
        <Notice tone="error" message={t('signatures.cancelled')} />
      ) : (
        <AuthorisationCard authorisation={authorisation} purpose="signature" />
      )}
    </Screen>
  );
};

export default SigningScreen;
