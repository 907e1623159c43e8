import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDevice } from '../../../native/DeviceContext';

/** A screen's first heading, which takes the focus on arrival and on return. */
const Title = ({ style, ...rest }: ViewProps) => {
  const navigation = useContext(NavigationContext);
  const device = useDevice();
  const heading = useRef<View>(null);

  // As a layout effect it runs before a field's autoFocus, which therefore wins.
  useLayoutEffect(() => {
    const takeFocus = () =>
      heading.current && device.moveFocusTo(heading.current);
    takeFocus();
    let left = false;
    const stopBlur = navigation?.addListener('blur', () => (left = true));
    const stopFocus = navigation?.addListener('focus', () => {
      if (left) takeFocus();
    });
    return () => {
      stopBlur?.();
      stopFocus?.();
    };
  }, [navigation, device]);

  return (
    <View
      ref={heading}
      accessible
      role="heading"
      tabIndex={-1}
      style={[styles.title, style]}
      {...rest}
    />
  );
};

export default Title;

const styles = StyleSheet.create({
  title: { outlineWidth: 0, outlineStyle: 'solid' },
});
