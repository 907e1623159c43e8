import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../helper/accessibility';
import { toFailure } from '../../../helper/failure';
import { useErrorText } from '../../../helper/useErrorText';
import Notice from '../../components/Notice';

const VehicleTaxRefusal = ({ error }: { error: unknown }) => {
  const { t } = useTranslation();
  const message = useErrorText()(error);
  const { code } = toFailure(error);
  const isSettled = code === 'nothingDue';
  useAnnouncement(isSettled ? message : undefined);

  return (
    <Notice
      tone={isSettled ? 'positive' : 'error'}
      title={
        isSettled || code === 'plateUnknown'
          ? t(`taxes.vehicle.${code}`)
          : undefined
      }
      message={message}
    />
  );
};

export default VehicleTaxRefusal;
