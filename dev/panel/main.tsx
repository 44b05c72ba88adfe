import { createRoot } from 'react-dom/client';
import { Panel } from './Panel';

const frame = document.getElementById('phone') as HTMLIFrameElement;
const root = createRoot(document.getElementById('panel')!);

function renderPanel(): void {
  const phoneWindow = frame.contentWindow;
  if (phoneWindow?.phone) {
    root.render(<Panel {...phoneWindow.phone} onRestart={() => phoneWindow.location.reload()} />);
  }
}

frame.addEventListener('load', renderPanel);
renderPanel();
