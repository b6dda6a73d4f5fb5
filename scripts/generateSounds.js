// Synthesises one 16-bit mono WAV file for each feedback event.
import { writeFileSync } from "node:fs";

import { createGenerator, getRandomInRange } from "../src/engine/random";

import { SOUNDS } from "./soundDefinitions";

const SAMPLE_RATE = 22050;
const ATTACK_SECONDS = 0.004;
const HARMONICS = {
  pure: [1],
  bell: [0.8, 0.2, 0, 0.06],
  reed: [0.7, 0.22, 0.16, 0.05, 0.04],
};

const createOscillator = (timbre) => {
  const generator = createGenerator(1);
  let phase = 0;
  let filteredNoise = 0;
  return (frequency) => {
    const phaseStep = (2 * Math.PI * frequency) / SAMPLE_RATE;
    if (timbre === "noise") {
      const noise = getRandomInRange(generator, -1, 1);
      filteredNoise += (1 - Math.exp(-phaseStep)) * (noise - filteredNoise);
      return filteredNoise;
    }
    phase += phaseStep;
    return HARMONICS[timbre].reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin(phase * (index + 1)),
      0
    );
  };
};

const mixVoice = (samples, voice) => {
  const { start, duration, frequency, endFrequency, gain } = voice;
  const getNextSample = createOscillator(voice.timbre);
  const startIndex = Math.floor(start * SAMPLE_RATE);
  const sampleCount = Math.floor(duration * SAMPLE_RATE);
  for (let index = 0; index < sampleCount; index += 1) {
    const progress = index / sampleCount;
    const attack = Math.min(1, index / SAMPLE_RATE / ATTACK_SECONDS);
    const envelope = attack * (1 - progress) ** 1.8;
    const currentFrequency = frequency * (endFrequency / frequency) ** progress;
    samples[startIndex + index] +=
      gain * envelope * getNextSample(currentFrequency);
  }
};

const encodeWav = (samples) => {
  const pcm = Int16Array.from(samples, (sample) => Math.tanh(sample) * 32767);
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + pcm.byteLength, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes a second
  header.writeUInt16LE(2, 32); // Bytes a frame
  header.writeUInt16LE(16, 34); // Bits a sample
  header.write("data", 36);
  header.writeUInt32LE(pcm.byteLength, 40);
  return Buffer.concat([header, Buffer.from(pcm.buffer)]);
};

for (const [name, voices] of Object.entries(SOUNDS)) {
  const seconds = Math.max(
    ...voices.map((voice) => voice.start + voice.duration)
  );
  const samples = new Float32Array(Math.ceil(seconds * SAMPLE_RATE));
  voices.forEach((voice) => mixVoice(samples, voice));
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(samples));
}
