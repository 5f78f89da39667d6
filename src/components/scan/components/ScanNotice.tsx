import { View } from 'react-native';
import { NoticeCard, type NoticeCardProps } from '../../ui';

/** A notice that screen readers announce when it appears. */
export function ScanNotice(noticeProps: NoticeCardProps) {
  return (
    <View role="alert" aria-live="polite">
      <NoticeCard {...noticeProps} />
    </View>
  );
}
