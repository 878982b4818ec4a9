import '@fontsource-variable/inter';
import './styles/base.css';
import './styles/components.css';
import './styles/layout.css';
import './styles/pages.css';

import { createRoot } from 'react-dom/client';

import { App } from './app';
import { applyTheme } from './styles/theme';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');
applyTheme();
createRoot(rootElement).render(<App />);
