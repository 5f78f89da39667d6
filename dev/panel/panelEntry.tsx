import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { registerFonts } from '../browser/browserFonts';
import { Workbench } from './Workbench';

function SimulatorPage() {
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  return (
    <>
      <header>
        <h1>Khanak simulator</h1>
        <button onClick={() => setHasSecondPhone(!hasSecondPhone)}>
          {hasSecondPhone ? 'Close the second phone' : 'Open a second phone'}
        </button>
      </header>
      <Workbench phoneName="counter" />
      {hasSecondPhone && <Workbench phoneName="personal" />}
    </>
  );
}

registerFonts();
createRoot(document.body.appendChild(document.createElement('main'))).render(
  <SimulatorPage />
);
