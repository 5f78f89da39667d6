export { HealthProvider } from './HealthProvider';
export { HealthScreen } from './HealthScreen';
export { ListeningBanner } from './ListeningBanner';
export { ProblemCard } from './components/ProblemCard';
export { RestrictedSettingsHelp } from './components/RestrictedSettingsHelp';
export { SystemSettingsButton } from './components/SystemSettingsButton';
export { TestAnnouncementButton } from './components/TestAnnouncementButton';
export { useHealthLink } from './hooks/useHealthLink';
