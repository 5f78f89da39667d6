export { ShopNameField } from './components/ShopNameField';
export { useShopNameSave } from './hooks/useShopNameSave';
export { SettingsScreen } from './SettingsScreen';
