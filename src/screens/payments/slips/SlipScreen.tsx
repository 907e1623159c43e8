import { isPremarked } from '../../../../domain/slips/postalSlip';
import type { ScreenProps } from '../../../navigation/routes';
import type { FormParams } from '../checkout/params';
import ArrowSlipForm from './ArrowSlipForm';
import BlankSlipForm from './BlankSlipForm';
import NoticeForm from './NoticeForm';
import { PAPER_KINDS, type Paper } from './papers';

function paperOf({ kind, prefill }: FormParams): Paper {
  if (kind === 'postalSlip')
    return prefill && isPremarked(prefill.payload) ? 'premarked' : 'blank';
  if (kind === 'arrowSlip') return 'arrow';
  return kind === 'mav' || kind === 'rav' ? kind : 'cbill';
}

const SlipScreen = ({ route: { params }, navigation }: ScreenProps<'Slip'>) => {
  const paper = params.paper ?? paperOf(params);
  const props = {
    prefill: params.prefill,
    onPaperChange: (chosen: Paper) => {
      if (chosen !== paper)
        navigation.replaceParams({
          kind: PAPER_KINDS[chosen],
          paper: chosen,
          accountId: params.accountId,
        });
    },
  };

  if (paper === 'blank') return <BlankSlipForm paper={paper} {...props} />;
  if (paper === 'arrow') return <ArrowSlipForm paper={paper} {...props} />;
  return <NoticeForm key={paper} paper={paper} {...props} />;
};

export default SlipScreen;
