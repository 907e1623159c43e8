import { useCallback, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityContext } from '../../hooks/useReportActivity';
import { useAppDispatch } from '../../store/hooks';
import { noteActivity } from '../../store/idleWatch';

/** Sees every touch on its way down, and takes none. */
const ActivitySensor = ({ children }: PropsWithChildren) => {
  const dispatch = useAppDispatch();
  const report = useCallback(() => dispatch(noteActivity()), [dispatch]);

  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={() => {
        report();
        return false;
      }}
    >
      <ActivityContext value={report}>{children}</ActivityContext>
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default ActivitySensor;
