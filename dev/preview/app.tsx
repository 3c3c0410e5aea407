import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserServices } from '../devices';
import './app.css';

const services = createBrowserServices(import.meta.env.VITE_API_URL);

createRoot(document.getElementById('root')!).render(
  <App services={services} />
);
