import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import Row from '../components/Row';

/** Decoration for a level that is named beside it. */
const StepScale = ({ level, steps }: { level: number; steps: number }) => {
  const styles = useStyles();
  return (
    <Row gap={space.xs}>
      {Array.from({ length: steps }, (_, step) => (
        <View
          key={step}
          style={[styles.step, step < level && styles.reached]}
        />
      ))}
    </Row>
  );
};

export default StepScale;

const useStyles = makeStyles(({ colours }) => ({
  step: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colours.divider,
  },
  reached: { backgroundColor: colours.accent },
}));
