/**
 * Returns getNoise(x, y), about -1 to 1, whose largest features measure width by height.
 */
export function createFractalNoise(random, { width, height = width, octaveCount = 3, persistence = 0.55 }) {
  const getSimplexNoise = random.createNoise();

  return (x, y) => {
    let sum = 0;
    let amplitude = 0.75;
    let frequency = 1;

    for (let octave = 0; octave < octaveCount; octave += 1) {
      sum += amplitude * getSimplexNoise((x * frequency) / width + octave, (y * frequency) / height - octave);
      amplitude *= persistence;
      frequency *= 2;
    }

    return sum;
  };
}
