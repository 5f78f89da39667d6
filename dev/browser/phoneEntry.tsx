import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { registerFonts } from './browserFonts';
import { createBrowserPhone } from './browserPhone';
import { createBrowserViews } from './browserViews';

const phone = createBrowserPhone(
  new URLSearchParams(location.search).get('phone') ?? 'counter'
);
window.phone = phone;
registerFonts();

const container = document.body.appendChild(document.createElement('main'));
createRoot(container).render(
  <App runtime={phone.runtime} views={createBrowserViews(phone)} />
);
