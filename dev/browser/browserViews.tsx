import decodeQr from 'jsqr';
import moment from 'moment';
import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useObservable } from '../../src/hooks/useObservable';
import type {
  DatePickerRequest,
  DeviceViews,
  QrCameraProps,
} from '../../src/types/device';
import type { PhoneModel } from '../standIns/phoneModel';

const CAPTURE_SCALE = 3;
const FRAME_INTERVAL_MS = 300;

async function drawImage(
  url: string,
  scale: number
): Promise<CanvasRenderingContext2D> {
  const image = document.createElement('img');
  image.src = url;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The 2d canvas context is unavailable');
  }
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return context;
}

async function readQrCode(imageUrl: string): Promise<string | null> {
  const context = await drawImage(imageUrl, 1);
  const { data, width, height } = context.getImageData(
    0,
    0,
    context.canvas.width,
    context.canvas.height
  );
  return decodeQr(data, width, height)?.data ?? null;
}

async function captureView(
  view: View,
  format?: 'png' | 'jpg'
): Promise<string> {
  // Under react-native-web a view's ref is its DOM element.
  const svg = (view as unknown as HTMLElement).querySelector('svg');
  if (!svg) {
    throw new Error('captureView needs a view that contains an SVG');
  }
  const markup = new XMLSerializer().serializeToString(svg);
  const context = await drawImage(
    `data:image/svg+xml,${encodeURIComponent(markup)}`,
    CAPTURE_SCALE
  );
  return context.canvas
    .toDataURL(format === 'jpg' ? 'image/jpeg' : 'image/png')
    .replace(/^.*,/, '');
}

function pickDate({
  initialTime,
  minimumTime,
  maximumTime,
}: DatePickerRequest): Promise<number | null> {
  const formatDay = (time?: number) =>
    time === undefined ? '' : moment(time).format('YYYY-MM-DD');
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.ariaLabel = 'Date picker';
  dialog.innerHTML = `<form method="dialog">
    <input type="date" aria-label="Picked date" required
      value="${formatDay(initialTime)}" min="${formatDay(minimumTime)}" max="${formatDay(maximumTime)}">
    <button value="ok">OK</button> <button formnovalidate>Cancel</button>
  </form>`;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      resolve(
        dialog.returnValue === 'ok'
          ? moment(dialog.querySelector('input')?.value).valueOf()
          : null
      );
      dialog.remove();
    };
  });
}

export function createBrowserViews(model: PhoneModel): DeviceViews {
  /** Decodes `cameraImage` repeatedly, as a real camera reports a code on every frame. */
  function QrCamera({ onCodeRead, onError }: QrCameraProps) {
    const { cameraImage } = useObservable(model);
    useEffect(() => {
      if (cameraImage === null) {
        return;
      }
      const timer = setInterval(() => {
        readQrCode(cameraImage).then(
          (code) => code !== null && onCodeRead(code),
          onError
        );
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [cameraImage, onCodeRead, onError]);
    return (
      <View testID="camera" style={styles.camera}>
        {cameraImage !== null && (
          <Image source={{ uri: cameraImage }} style={styles.image} />
        )}
      </View>
    );
  }
  return { QrCamera, pickDate, captureView };
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'black',
  },
  image: { width: 200, height: 200 },
});
