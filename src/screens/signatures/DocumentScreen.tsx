import type { ScreenProps } from '../../navigation/routes';
import DocumentReader from './DocumentReader';

const DocumentScreen = ({ route, navigation }: ScreenProps<'Document'>) => {
  const { document, mode, following } = route.params;
  const [next, ...later] = following;
  return (
    <DocumentReader
      key={document.id}
      document={document}
      mode={mode}
      hasNext={!!next}
      onDone={() =>
        next
          ? navigation.setParams({ document: next, following: later })
          : navigation.goBack()
      }
    />
  );
};

export default DocumentScreen;
