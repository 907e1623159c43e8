import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfEvents } from './device';

/** Android's WebView cannot show a PDF. */
const PdfFile = ({
  url,
  onLoad,
  onError,
  onRead,
}: PdfEvents & { url: string }) => (
  <Pdf
    style={styles.pages}
    source={{ uri: url }}
    trustAllCerts={false}
    onLoadComplete={() => onLoad()}
    onError={() => onError()}
    onPageChanged={() => onRead()}
    onScaleChanged={() => onRead()}
  />
);

export default PdfFile;

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
