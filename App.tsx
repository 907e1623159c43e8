import AppProviders from './src/AppProviders';
import { useSignedIn } from './src/hooks/useCustomer';
import type { Device } from './src/native/device';
import Navigation from './src/navigation/Navigation';
import SignOutWarning from './src/screens/auth/SignOutWarning';
import PrivacyCover from './src/screens/auth/PrivacyCover';
import ToastHost from './src/screens/components/ToastHost';
import CrashBoundary from './src/screens/recovery/CrashBoundary';

const Screens = () => <Navigation signedIn={useSignedIn()} />;

const App = ({ device }: { device: Device }) => (
  <AppProviders device={device}>
    <CrashBoundary onCrash={device.reportError}>
      <Screens />
    </CrashBoundary>
    <SignOutWarning />
    <ToastHost />
    <PrivacyCover />
  </AppProviders>
);

export default App;
