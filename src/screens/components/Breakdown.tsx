import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Amount from './Amount';
import Dot from './Dot';
import FactRow from './FactRow';
import Row from './Row';
import ShareBar from './ShareBar';

interface Props {
  parts: { label: string; cents: number; colour: string }[];
  alwaysShown?: boolean;
}

/** A sum's parts as a bar, with their amounts beneath. */
const Breakdown = ({ parts, alwaysShown }: Props) => (
  <>
    <ShareBar
      parts={parts.map(({ colour, cents }) => ({ colour, weight: cents }))}
    />
    {parts.map(({ label, cents, colour }) => (
      <Row key={label} gap={space.sm}>
        <Dot colour={colour} size={10} />
        <View style={styles.fact}>
          <FactRow label={label}>
            <Amount variant="label" cents={cents} alwaysShown={alwaysShown} />
          </FactRow>
        </View>
      </Row>
    ))}
  </>
);

export default Breakdown;

const styles = StyleSheet.create({ fact: { flex: 1 } });
