import './page.css';

import {createRoot} from 'react-dom/client';

import {createPreviewServices} from './services';
import App from '../../mobile/App';

// A device has its fonts offline too, so they load before the first screen.
await Promise.all([...document.fonts].map(font => font.load()));

createRoot(document.getElementById('root')).render(
  <App services={createPreviewServices()} />,
);
