import type { ComponentType } from 'react';
import { captureRef } from 'react-native-view-shot';
import { App } from '../../App';
import type { Runtime } from '../../services/runtime';
import type { DeviceViews } from '../../types/device';
import { pickDate } from './pickDate';
import { QrCamera } from './QrCamera';

const views: DeviceViews = {
  QrCamera,
  pickDate,
  captureView: (view, format = 'png') =>
    captureRef(view, { format, quality: 0.95, result: 'base64' }),
};

export function createRootComponent(runtime: Runtime): ComponentType {
  return function Root() {
    return <App runtime={runtime} views={views} />;
  };
}
