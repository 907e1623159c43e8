import { WebView } from 'react-native-webview';
import type { PdfEvents } from './device';

const PdfFile = ({
  url,
  onLoad,
  onError,
  onRead,
}: PdfEvents & { url: string }) => (
  <WebView
    source={{ uri: url }}
    // A link outside this list would open in Safari without asking the check below.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={request => request.url.startsWith('file://')}
    javaScriptEnabled={false}
    allowsLinkPreview={false}
    incognito
    onLoad={() => onLoad()}
    onError={() => onError()}
    onScroll={() => onRead()}
  />
);

export default PdfFile;
