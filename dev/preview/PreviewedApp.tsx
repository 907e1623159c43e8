import App from '../../App';
import { TextScaleContext } from '../../src/theme';
import { browserDevice } from './device/browserDevice';
import { useSwitch } from './useSwitch';

const PreviewedApp = () => (
  <TextScaleContext value={useSwitch('textScale')}>
    <App device={browserDevice} />
  </TextScaleContext>
);

export default PreviewedApp;
