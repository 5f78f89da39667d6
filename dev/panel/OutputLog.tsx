import { useSyncExternalStore } from 'react';
import type { PhoneOutput } from '../standIns/phoneModel';
import type { SimulatedPhone } from '../standIns/simulatedPhone';

interface OutputLogProps {
  phone: SimulatedPhone;
}

function describeOutput(output: PhoneOutput): string {
  switch (output.kind) {
    case 'chime':
      return 'Chime';
    case 'haptic':
      return 'Haptic tap';
    case 'speech':
      return `Said: ${output.text}`;
    case 'share':
      return `Share sheet: ${output.request.message ?? output.request.title}`;
    case 'upiChooser':
      return `UPI app chooser: ${output.link}`;
    case 'systemSettings':
      return `System settings: ${output.page}`;
    case 'clipboard':
      return `Copied: ${output.text}`;
    case 'biometricPrompt':
      return `Biometric prompt: ${output.text}`;
    case 'serviceNotification':
      return `Service notification: ${output.text}`;
    case 'error':
      return `Logged error: ${output.text}`;
  }
}

export function OutputLog({ phone }: OutputLogProps) {
  useSyncExternalStore(phone.subscribeToOutputs, () => phone.outputs.length);

  function downloadFile(path: string): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(phone.fileSystem.readFile(path));
    link.download = path.replace(/^.*\//, '');
    link.click();
  }

  const items = phone.outputs.map((output, index) => {
    const file = output.kind === 'share' ? output.request.file : undefined;
    const answerPrompt =
      output.kind === 'biometricPrompt' ? output.answerPrompt : undefined;
    return (
      <li key={index}>
        {describeOutput(output)}{' '}
        {file && (
          <button onClick={() => downloadFile(file.path)}>Download</button>
        )}
        {answerPrompt && (
          <span className="buttons">
            <button onClick={() => answerPrompt('success')}>Fingerprint</button>
            <button onClick={() => answerPrompt('rejected')}>Cancel</button>
          </span>
        )}
      </li>
    );
  });

  return (
    <section aria-label="Phone output">
      <h2>Phone output, newest first</h2>
      <ol>{items.reverse()}</ol>
    </section>
  );
}
