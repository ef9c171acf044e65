import { createRoot } from 'react-dom/client';
import { App } from '../../src/components/App';
import { createBrowserServices } from './createBrowserServices';
import { bindDevControls } from './devControls';

async function startPreview(): Promise<void> {
  const rootElement = document.getElementById('root');
  if (rootElement === null) {
    throw new Error('index.html has no element with id "root".');
  }
  const services = createBrowserServices();
  bindDevControls(services);
  // A phone has its fonts before the first layout, so the preview loads them first too.
  await Promise.all(Array.from(document.fonts, (font) => font.load()));
  createRoot(rootElement).render(<App services={services} />);
}

void startPreview();
