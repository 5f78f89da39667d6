export { AccountPrompts } from './AccountPrompts';
export { AccountSection } from './AccountSection';
export { RestoreProgress } from './components/RestoreProgress';
export { DeleteDataSection } from './DeleteDataSection';
export { SignInScreen } from './SignInScreen';
