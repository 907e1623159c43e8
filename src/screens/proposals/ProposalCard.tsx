import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import {
  awaitsAnswer,
  type Proposal,
} from '../../../domain/proposals/proposal';
import { useFormat } from '../../helper/useFormat';
import { space } from '../../theme';
import Badge from '../components/Badge';
import Card from '../components/Card';
import Divider from '../components/Divider';
import Row from '../components/Row';
import Text from '../components/Text';
import TileHeading from '../components/TileHeading';

const TONES = {
  new: 'info',
  read: 'warning',
  accepted: 'positive',
  declined: 'neutral',
  expired: 'neutral',
} as const;

interface Props {
  proposal: Proposal;
  /** Makes it an entry of the inbox, with its message cut short. */
  onPress?(): void;
}

const ProposalCard = ({ proposal, onPress }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, title, message, answeredAt, expiresAt } = proposal;
  const open = awaitsAnswer(proposal);
  const day = format.day(answeredAt ?? expiresAt, 'medium');

  return (
    <Card onPress={onPress}>
      <Row wrap gap={space.sm} justify="space-between">
        <Badge label={t(`proposals.statuses.${status}`)} tone={TONES[status]} />
        <Text variant="caption" tone="muted">
          {open ? t('proposals.expiry', { day }) : day}
        </Text>
      </Row>
      <Text variant={onPress ? 'heading' : 'title'}>{title}</Text>
      {(!onPress || open) && (
        <>
          {!!message && (
            <Text
              variant={onPress ? 'small' : 'body'}
              tone="muted"
              numberOfLines={onPress && 2}
            >
              {message}
            </Text>
          )}
          <Divider />
          <TileHeading
            icon={UserRound}
            title={proposal.adviserName}
            subtitle={t('proposals.adviser', {
              day: format.relativeDay(proposal.createdAt),
            })}
          />
        </>
      )}
    </Card>
  );
};

export default ProposalCard;
