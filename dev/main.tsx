import { createRoot } from 'react-dom/client';
import { App } from '../App';
import '../src/theme/global.css';
import { browserPorts } from './browserPorts';
import { MailDialog } from './MailDialog';
import './page.css';
import { suppressCanvasClicks } from './suppressCanvasClicks';
import { ToolPanel } from './ToolPanel';

suppressCanvasClicks();
const ports = await browserPorts();

createRoot(document.getElementById('app')!).render(<App ports={ports} />);
createRoot(document.getElementById('tools')!).render(
  <>
    <ToolPanel ports={ports} />
    <MailDialog />
  </>,
);
