import 'i18next';
import type { Catalog } from '../locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}
