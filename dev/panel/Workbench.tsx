import { useState, type SyntheticEvent } from 'react';
import { CameraControls } from './CameraControls';
import { ConditionControls } from './ConditionControls';
import { MessageControls } from './MessageControls';
import { OutputLog } from './OutputLog';
import { ServerControls } from './ServerControls';
import { ShopControls } from './ShopControls';

interface WorkbenchProps {
  phoneName: string;
}

/** One simulated phone beside its controls. The frame gives the app a phone-sized window of its own. */
export function Workbench({ phoneName }: WorkbenchProps) {
  const [frame, setFrame] = useState<Pick<
    Window,
    'phone' | 'loadSampleShop'
  > | null>(null);

  function connectFrame({
    currentTarget,
  }: SyntheticEvent<HTMLIFrameElement>): void {
    const frameWindow = currentTarget.contentWindow;
    setFrame(
      frameWindow?.phone
        ? {
            phone: frameWindow.phone,
            loadSampleShop: frameWindow.loadSampleShop,
          }
        : null
    );
    currentTarget.scrollIntoView({ block: 'nearest' });
  }

  return (
    <section className="workbench" aria-label={`${phoneName} phone`}>
      <iframe
        title={`${phoneName} phone`}
        src={`/phone.html?phone=${phoneName}&panel`}
        onLoad={connectFrame}
      />
      {frame && (
        <div className="panel">
          <MessageControls phone={frame.phone} />
          <OutputLog phone={frame.phone} />
          <ShopControls
            phone={frame.phone}
            loadSampleShop={frame.loadSampleShop}
          />
          <ServerControls />
          <CameraControls phone={frame.phone} />
          <ConditionControls phone={frame.phone} />
        </div>
      )}
    </section>
  );
}
