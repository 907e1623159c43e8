import { createRoot } from 'react-dom/client';
import PreviewedApp from './PreviewedApp';

createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewedApp />,
);
