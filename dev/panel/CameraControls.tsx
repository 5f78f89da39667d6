import { toDataURL } from 'qrcode';
import type { SimulatedPhone } from '../standIns/simulatedPhone';
import { TextForm } from './TextForm';

const SAMPLE_CODES = {
  'UPI code for ₹100':
    'upi://pay?pa=sample.wholesale@okaxis&pn=Annapurna%20Wholesale&am=100&cu=INR',
  'UPI code without an amount':
    'upi://pay?pa=sample.dairy@ybl&pn=Gokul%20Dairy',
  'Web link code': 'https://shop.example/menu',
};

interface CameraControlsProps {
  phone: SimulatedPhone;
}

export function CameraControls({ phone }: CameraControlsProps) {
  const showCode = async (code: string) =>
    phone.updateState({ cameraImage: await toDataURL(code) });
  const showFile = (file?: File) =>
    phone.updateState({ cameraImage: file ? URL.createObjectURL(file) : null });
  return (
    <section>
      <h2>In front of the camera</h2>
      <div className="buttons">
        {Object.entries(SAMPLE_CODES).map(([label, code]) => (
          <button key={label} onClick={() => showCode(code)}>
            {label}
          </button>
        ))}
        <button onClick={() => showFile()}>Nothing</button>
      </div>
      <label>
        QR image
        <input
          type="file"
          accept="image/*"
          onChange={({ target }) => showFile(target.files?.[0])}
        />
      </label>
      <TextForm
        title="Type a code"
        submitLabel="Show code"
        initialValues={{ code: 'upi://pay?pa=' }}
        onSubmit={({ code }) => showCode(code)}
      />
    </section>
  );
}
