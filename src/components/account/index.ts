export { AccountPrompts } from './AccountPrompts';
export { SignInScreen } from './SignInScreen';
