import { createRoot } from 'react-dom/client';
import PreviewedApp from './PreviewedApp';

if (import.meta.env.DEV) await import('./everyScreen');

createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewedApp />,
);
