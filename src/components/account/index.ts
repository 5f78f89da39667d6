export { AccountPrompts } from './AccountPrompts';
export { AccountSection } from './AccountSection';
export { SyncNotices } from './components/SyncNotices';
export { DeleteDataSection } from './DeleteDataSection';
export { SignInScreen } from './SignInScreen';
