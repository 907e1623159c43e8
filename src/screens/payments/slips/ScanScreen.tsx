import Keyboard from 'lucide-react-native/icons/keyboard';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scannedPayments } from '../../../../domain/slips/scannedPayment';
import CameraArt from '../../../images/CameraArt';
import { useDevice } from '../../../native/DeviceContext';
import type { ScreenProps } from '../../../navigation/routes';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import OptionSheet from '../../components/OptionSheet';
import Screen from '../../components/Screen';
import { KIND_LOOKS } from '../checkout/kindLooks';
import { PAPER_FAMILIES, PAPER_KINDS } from './papers';
import { useCameraAccess } from './useCameraAccess';
import Viewfinder from './Viewfinder';

const ScanScreen = ({ route, navigation }: ScreenProps<'Scan'>) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { allowed, inForeground } = useCameraAccess();
  const [broken, setBroken] = useState(false);
  const [problem, setProblem] = useState<'unrecognised' | 'several'>();
  const [choosing, setChoosing] = useState(false);
  // The camera reports a code in every frame, faster than state can change.
  const hasResult = useRef(false);

  function readCodes(texts: string[]) {
    if (hasResult.current || texts.length === 0) return;
    const [payment, another] = scannedPayments(texts);
    if (!payment || another)
      return setProblem(payment ? 'several' : 'unrecognised');
    hasResult.current = true;
    const { kind, ...prefill } = payment;
    navigation.replace(KIND_LOOKS[kind].form, {
      ...route.params,
      kind,
      prefill,
    });
  }

  const obstacle = allowed === false ? 'denied' : broken && 'broken';
  const remedies = {
    denied: {
      label: t('slips.scan.openSettings'),
      icon: Settings,
      onPress: () => device.openSettings(),
    },
    broken: {
      label: t('common.retry'),
      icon: RefreshCw,
      onPress: () => setBroken(false),
    },
  };

  return (
    <Screen
      title={t('slips.scan.title')}
      footer={
        <>
          {problem && !obstacle && (
            <Notice
              tone="warning"
              title={t(`slips.scan.${problem}.title`)}
              message={t(`slips.scan.${problem}.message`)}
            />
          )}
          <Button
            label={t('slips.scan.byHand')}
            icon={Keyboard}
            variant={obstacle || problem ? 'primary' : 'outlined'}
            onPress={() => setChoosing(true)}
          />
        </>
      }
    >
      {obstacle ? (
        <EmptyState
          illustration={CameraArt}
          title={t(`slips.scan.${obstacle}.title`)}
          message={t(`slips.scan.${obstacle}.message`)}
          action={remedies[obstacle]}
        />
      ) : (
        <Viewfinder
          allowed={!!allowed}
          active={inForeground && !choosing}
          onCodes={readCodes}
          onError={() => setBroken(true)}
        />
      )}
      <OptionSheet
        visible={choosing}
        title={t('slips.scan.whichPaper')}
        options={PAPER_FAMILIES.flat().map(paper => ({
          value: paper,
          label: t(`slips.papers.${paper}.title`),
          detail: t(`slips.papers.${paper}.usedFor`),
          leading: <IconTile icon={KIND_LOOKS[PAPER_KINDS[paper]].icon} />,
        }))}
        value={undefined}
        onChange={paper =>
          navigation.replace('Slip', {
            ...route.params,
            kind: PAPER_KINDS[paper],
            paper,
          })
        }
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
};

export default ScanScreen;
