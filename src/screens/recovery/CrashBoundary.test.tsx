import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../dev/testing/app/renderInApp';
import Text from '../components/Text';
import CrashBoundary from './CrashBoundary';

test('a crash is reported, and the customer can reopen the app', () => {
  jest.useFakeTimers();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('cannot draw');
  const onCrash = jest.fn();
  let broken = true;
  const Home = () => {
    if (broken) throw fault;
    return <Text>Home</Text>;
  };

  renderInApp(
    <CrashBoundary onCrash={onCrash}>
      <Home />
    </CrashBoundary>,
  );
  expect(onCrash).toHaveBeenCalledWith(fault);
  expect(screen.queryByText(/cannot draw/)).toBeNull();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen the app' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
