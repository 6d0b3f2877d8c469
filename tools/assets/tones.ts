import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const PEAK = 0.95 * 2 ** 15;
const ATTACK_S = 0.006;
/** Overtones carry a note over road noise and through a small speaker. */
const OVERTONE_LEVELS = [1, 0.35, 0.15];

const [G5, A5, C6, D6, E6, G6] = [784, 880, 1047, 1175, 1319, 1568];

type Note = [pitchHz: number, durationS: number];

/** Each has its own rhythm and contour, so a driver need not look. */
export const MELODIES: Record<string, Note[]> = {
  mobile: [
    [G6, 0.13],
    [D6, 0.13],
    [G6, 0.13],
    [D6, 0.13],
    [G6, 0.3],
  ],
  fixed: [
    [E6, 0.3],
    [C6, 0.5],
  ],
  section: [
    [G5, 0.2],
    [C6, 0.2],
    [E6, 0.5],
  ],
  speeding: [
    [A5, 0.35],
    [A5, 0.35],
  ],
  urgent: Array<Note>(6).fill([G6, 0.09]),
  off: [
    [E6, 0.2],
    [C6, 0.2],
    [A5, 0.2],
    [G5, 0.5],
  ],
  done: [
    [A5, 0.09],
    [D6, 0.22],
  ],
};

function samplesOf([pitchHz, durationS]: Note): number[] {
  const length = Math.round(durationS * SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope =
      Math.min(seconds / ATTACK_S, 1) * (1 - (seconds / durationS) ** 2) ** 2;
    const phase = 2 * Math.PI * pitchHz * seconds;
    return OVERTONE_LEVELS.reduce(
      (sum, level, n) => sum + envelope * level * Math.sin((n + 1) * phase),
      0,
    );
  });
}

export function wavOf(melody: Note[], peak = PEAK): Uint8Array {
  const samples = melody.flatMap(samplesOf);
  const gain = peak / Math.max(...samples.map(Math.abs));
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    SAMPLE_RATE_HZ,
    '16',
    samples.map(sample => Math.round(sample * gain)),
  );
  return wav.toBuffer();
}

/** Too faint to hear in a car, but not the pure silence that a radio sleeps through. */
export const leadInWav = () => wavOf([[60, 0.4]], PEAK / 300);
