import {
  fireEvent,
  render,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { removeFiles } from './files';
import AndroidPdfFile from './PdfFile.tsx';
import PdfViewer from './PdfViewer';
import { shareFile } from './share';

const mockFiles = new Map();
const mockInside = folder =>
  [...mockFiles.keys()].filter(path => path.startsWith(`${folder}/`));

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    mkdir: async () => {},
    writeFile: jest.fn(async (path, content) => mockFiles.set(path, content)),
    exists: async folder => mockInside(folder).length > 0,
    unlink: async folder =>
      mockInside(folder).forEach(path => mockFiles.delete(path)),
  },
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  }),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-pdf', () => 'Pdf');

const events = { onLoad: jest.fn(), onError: jest.fn(), onRead: jest.fn() };
const receipt = {
  name: 'ricevuta 1/2027.pdf',
  mediaType: 'application/pdf',
  base64: 'JVBERg==',
};
const contentAt = url => mockFiles.get(url.replace('file://', ''));
const openPdf = () =>
  renderAsync(
    <PdfViewer base64={receipt.base64} label="Contract" {...events} />,
  );

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

test('a file is shared under a safe name, and a cancel is no error', async () => {
  await shareFile(receipt);
  const [{ url, type }] = Share.open.mock.lastCall;

  expect(url).toMatch(/\/ricevuta-1-2027\.pdf$/);
  expect(contentAt(url)).toBe(receipt.base64);
  expect(type).toBe('application/pdf');
});

test('on iOS a PDF counts as opened once it loads, and its links lead nowhere', async () => {
  await openPdf();
  const webView = screen.UNSAFE_getByType('WebView');
  const { source, onShouldStartLoadWithRequest: mayLoad } = webView.props;
  expect(contentAt(source.uri)).toBe(receipt.base64);
  expect(mayLoad({ url: source.uri })).toBe(true);
  expect(mayLoad({ url: 'https://example.org' })).toBe(false);

  expect(events.onLoad).not.toHaveBeenCalled();
  fireEvent(webView, 'load');
  expect(events.onLoad).toHaveBeenCalled();
});

test('on Android certificates are checked, and turning a page counts as reading', () => {
  render(<AndroidPdfFile url="file:///cache/a.pdf" {...events} />);
  fireEvent(screen.root, 'pageChanged', 2, 3);

  expect(screen.root.props.trustAllCerts).toBe(false);
  expect(events.onRead).toHaveBeenCalled();
});

test('a PDF that cannot be saved is an error', async () => {
  BlobUtil.fs.writeFile.mockRejectedValueOnce(new Error('No space left'));
  await openPdf();
  expect(events.onError).toHaveBeenCalled();
});

test('removing files leaves nothing that was viewed or shared', async () => {
  await shareFile(receipt);
  await openPdf();
  expect(mockFiles.size).toBe(2);

  await removeFiles();
  expect(mockFiles.size).toBe(0);
});
