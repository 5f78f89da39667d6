import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EarOff from 'lucide-react-native/icons/ear-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Languages from 'lucide-react-native/icons/languages';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume1 from 'lucide-react-native/icons/volume-1';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { HealthProblem } from '../../types/health';
import type { IconGlyph } from '../ui';

export const PROBLEM_ICONS: Record<HealthProblem, IconGlyph> = {
  accessOff: BellOff,
  diskFull: HardDrive,
  storeFailed: HardDrive,
  listenerStopped: EarOff,
  alertsOff: VolumeOff,
  ringerOff: Vibrate,
  volumeLow: Volume1,
  speechUnavailable: MegaphoneOff,
  serviceStopped: CirclePause,
  batteryLimited: BatteryWarning,
  voiceMissing: Languages,
  notificationsOff: BellOff,
  smsOff: MessageSquareOff,
};
