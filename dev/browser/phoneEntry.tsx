import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { loadShop, type ShopOptions } from '../sampleShop/generateShop';
import type { SimulatedPhone } from '../standIns/simulatedPhone';
import { registerFonts } from './browserFonts';
import { createBrowserPhone } from './browserPhone';
import { createBrowserViews } from './browserViews';

declare global {
  /** What the phone page exposes to the panel, the browser tests and the benchmarks. */
  interface Window {
    phone: SimulatedPhone;
    loadSampleShop(options?: ShopOptions): Promise<void>;
  }
}

const SAMPLE_SHOP: ShopOptions = {
  seed: 1,
  rowCount: 3000,
  partyCount: 24,
  rowsPerDay: 30,
};

const query = new URLSearchParams(location.search);
const phone = createBrowserPhone(
  query.get('phone') ?? 'counter',
  query.has('panel')
);
window.phone = phone;
window.loadSampleShop = async (options = SAMPLE_SHOP) =>
  loadShop(await phone.runtime.getServices(), options);
registerFonts();

const container = document.body.appendChild(document.createElement('main'));
createRoot(container).render(
  <App runtime={phone.runtime} views={createBrowserViews(phone)} />
);
