import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfViewerProps } from './device';
import { saveFile } from './files';
import PdfFile from './PdfFile';

const PdfViewer = ({ base64, label, ...events }: PdfViewerProps) => {
  const [saved, setSaved] = useState<{ base64: string; url: string }>();

  const reportUnsaved = useEffectEvent(events.onError);
  useEffect(() => {
    saveFile('document.pdf', base64).then(
      url => setSaved({ base64, url }),
      () => reportUnsaved(),
    );
  }, [base64]);

  return (
    <View style={styles.viewer} role="document" aria-label={label}>
      {saved?.base64 === base64 && <PdfFile url={saved.url} {...events} />}
    </View>
  );
};

export default PdfViewer;

const styles = StyleSheet.create({ viewer: { flex: 1 } });
