import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Branch } from '../../../../domain/content/branch';
import { PALETTE, space, useTheme } from '../../../theme';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Text from '../../components/Text';
import TileHeading from '../../components/TileHeading';
import { useReach } from './useReach';

const KIND_LOOKS = {
  branch: { icon: Landmark },
  adviser: { icon: UserRound, colour: PALETTE.teal },
};

const BranchCard = ({ branch }: { branch: Branch }) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const reach = useReach();
  // With points in either language, which is how a navigation app reads them.
  const coordinates = `${branch.lat.toFixed(4)}, ${branch.lng.toFixed(4)}`;

  const detail = (Icon: LucideIcon, text: string) => (
    <Row gap={space.sm}>
      <Icon size={16} color={colours.muted} />
      <Text variant="small" style={styles.words}>
        {text}
      </Text>
    </Row>
  );

  return (
    <Card gap={space.sm} style={styles.card}>
      <View accessible role="heading" aria-level={2} style={styles.head}>
        <TileHeading
          {...KIND_LOOKS[branch.kind]}
          title={branch.name}
          subtitle={`${t(`content.branches.kind.${branch.kind}`)} · ${branch.city}`}
        />
      </View>
      {detail(MapPin, branch.address)}
      {detail(Clock, branch.hours)}
      {detail(LocateFixed, coordinates)}
      <Row wrap gap={space.sm} lineGap={0} style={styles.actions}>
        <Chip
          icon={Phone}
          label={branch.phone}
          onPress={() => reach.call(branch.phone)}
        />
        <Chip
          icon={Copy}
          label={t('content.branches.copyCoordinates')}
          onPress={() => reach.copy(coordinates)}
        />
      </Row>
    </Card>
  );
};

export default BranchCard;

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  head: { marginBottom: space.xs },
  words: { flex: 1 },
  actions: { marginBottom: -space.xs },
});
