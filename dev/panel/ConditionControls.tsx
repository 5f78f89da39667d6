import { useObservable } from '../../src/hooks/useObservable';
import { LANGUAGES } from '../../src/types/settings';
import type { PhoneState } from '../standIns/phoneState';
import type { SimulatedPhone } from '../standIns/simulatedPhone';
import { SelectField } from './SelectField';

/** A condition without `options` is a checkbox. */
type Condition = {
  [Key in keyof PhoneState]: {
    key: Key;
    label: string;
    options?: readonly PhoneState[Key][];
  };
}[keyof PhoneState];

const PERMISSION_STATUSES = [
  'granted',
  'denied',
  'blocked',
  'unavailable',
] as const;

const CONDITIONS_BY_SECTION: Record<string, Condition[]> = {
  Phone: [
    { key: 'isAirplaneMode', label: 'Airplane mode' },
    { key: 'isInForeground', label: 'App in the foreground' },
    {
      key: 'ringerMode',
      label: 'Ringer',
      options: ['normal', 'vibrate', 'silent'],
    },
    { key: 'volume', label: 'Volume', options: [0, 0.1, 0.8] },
    {
      key: 'installedVoices',
      label: 'Voices',
      options: [[...LANGUAGES], ['en'], []],
    },
    {
      key: 'storageFault',
      label: 'Storage fault',
      options: ['none', 'diskFull', 'unreadable'],
    },
    { key: 'hasUpiApp', label: 'A UPI app is installed' },
    { key: 'isBiometricEnrolled', label: 'A fingerprint is enrolled' },
    {
      key: 'authenticationResult',
      label: 'Unlock result',
      options: ['prompt', 'success', 'rejected', 'noCredential'],
    },
  ],
  Permissions: [
    { key: 'hasNotificationAccess', label: 'Notification access' },
    { key: 'smsPermission', label: 'SMS', options: PERMISSION_STATUSES },
    { key: 'cameraPermission', label: 'Camera', options: PERMISSION_STATUSES },
    {
      key: 'notificationsPermission',
      label: 'Post notifications',
      options: PERMISSION_STATUSES,
    },
    {
      key: 'permissionAnswer',
      label: 'Prompt answer',
      options: ['granted', 'denied', 'blocked'],
    },
  ],
  Listener: [
    { key: 'isListenerAlive', label: 'Listener is alive' },
    { key: 'canRebindListener', label: 'Rebinding works' },
    { key: 'isForegroundServiceRunning', label: 'Foreground service runs' },
    { key: 'isBatteryOptimized', label: 'Battery limits apply' },
    { key: 'mayNeedRestrictedSettings', label: 'Sideloaded on Android 13+' },
    {
      key: 'manufacturer',
      label: 'Manufacturer',
      options: ['google', 'xiaomi', 'oppo', 'vivo', 'samsung'],
    },
  ],
};

// On a phone these change in system settings, and the app learns of it when it returns.
const SYSTEM_SETTINGS_KEYS: (keyof PhoneState)[] = [
  'hasNotificationAccess',
  'smsPermission',
  'cameraPermission',
  'notificationsPermission',
  'installedVoices',
  'isBatteryOptimized',
  'isBiometricEnrolled',
  'manufacturer',
  'mayNeedRestrictedSettings',
];

interface ConditionControlsProps {
  phone: SimulatedPhone;
}

export function ConditionControls({ phone }: ConditionControlsProps) {
  const state = useObservable(phone);

  function changeCondition(key: keyof PhoneState, value: unknown): void {
    const leavesApp =
      state.isInForeground && SYSTEM_SETTINGS_KEYS.includes(key);
    if (leavesApp) {
      phone.updateState({ isInForeground: false, [key]: value });
      phone.updateState({ isInForeground: true });
    } else {
      phone.updateState({ [key]: value });
    }
  }

  return Object.entries(CONDITIONS_BY_SECTION).map(([title, conditions]) => (
    <section key={title}>
      <h2>{title}</h2>
      {conditions.map(({ key, label, options }) =>
        options ? (
          <SelectField<unknown>
            key={key}
            label={label}
            value={state[key]}
            options={options}
            onChange={(value) => changeCondition(key, value)}
          />
        ) : (
          <label key={key}>
            {label}
            <input
              type="checkbox"
              checked={state[key] === true}
              onChange={({ target }) => changeCondition(key, target.checked)}
            />
          </label>
        )
      )}
    </section>
  ));
}
