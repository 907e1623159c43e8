import type { ReactNode } from 'react';
import type { Application } from '../../../../domain/products/application';
import { useFormat } from '../../../helper/useFormat';
import { space } from '../../../theme';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TileHeading from '../../components/TileHeading';
import StatusBadge from './StatusBadge';
import { useApplicationHeading } from './useApplicationHeading';

interface Props {
  application: Application;
  /** Makes it a dated entry of the list. */
  onPress?(): void;
  children?: ReactNode;
}

const ApplicationCard = ({ application, onPress, children }: Props) => {
  const format = useFormat();
  const headingOf = useApplicationHeading();
  const { status, decidedAt, signedAt, createdAt } = application;
  return (
    <Card onPress={onPress}>
      <TileHeading {...headingOf(application)} />
      <Row wrap gap={space.sm} justify="space-between">
        <StatusBadge status={status} />
        {onPress && (
          <Text variant="caption" tone="muted">
            {format.relativeDay(decidedAt ?? signedAt ?? createdAt, 'medium')}
          </Text>
        )}
      </Row>
      {children}
    </Card>
  );
};

export default ApplicationCard;
