import { writeFileSync } from 'node:fs';

// Synthesises the alert chime: two coin strikes, each a set of decaying partials.

const OUTPUT_PATH = 'android/app/src/main/res/raw/chime.wav';
const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 0.45;
const STRIKES = [
  { startSeconds: 0, frequency: 1568 },
  { startSeconds: 0.09, frequency: 2093 },
];
// Frequency ratios of a struck metal disc.
const PARTIALS = [
  { ratio: 1, gain: 1, decayRate: 11 },
  { ratio: 1.73, gain: 0.35, decayRate: 18 },
  { ratio: 2.33, gain: 0.25, decayRate: 26 },
  { ratio: 3.91, gain: 0.12, decayRate: 40 },
];

function computeSample(seconds: number): number {
  let sample = 0;
  for (const { startSeconds, frequency } of STRIKES.filter(
    (strike) => seconds >= strike.startSeconds
  )) {
    const age = seconds - startSeconds;
    for (const { ratio, gain, decayRate } of PARTIALS) {
      sample +=
        gain *
        Math.exp(-decayRate * age) *
        Math.sin(2 * Math.PI * frequency * ratio * age);
    }
  }
  const fadeOut = Math.min(1, (DURATION_SECONDS - seconds) / 0.05);
  return sample * fadeOut;
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const waveform = Array.from(
  { length: Math.floor(SAMPLE_RATE * DURATION_SECONDS) },
  (_value, index) => computeSample(index / SAMPLE_RATE)
);
const peak = Math.max(...waveform.map(Math.abs));
writeFileSync(
  OUTPUT_PATH,
  encodeWav(Int16Array.from(waveform, (sample) => (sample / peak) * 31_000))
);
