import { MINUTE_MS } from '../../../domain/calendar/days';
import { useLanguage } from '../../i18n/useLanguage';
import { useListServiceNoticesQuery } from '../../store/api/content';
import Notice from '../components/Notice';

const ServiceNotices = () => {
  const language = useLanguage();
  const { data } = useListServiceNoticesQuery(
    { query: { language } },
    { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true },
  );
  return data?.items.map(({ id, tone, text }) => (
    <Notice key={id} tone={tone} message={text} />
  ));
};

export default ServiceNotices;
