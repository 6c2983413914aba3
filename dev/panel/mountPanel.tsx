import './panel.css';

import { createRoot } from 'react-dom/client';

import { DeveloperPanel } from './DeveloperPanel';

createRoot(document.getElementById('root')!).render(<DeveloperPanel />);
