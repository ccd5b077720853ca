import clamp from 'lodash/clamp.js';

// Writing the result transposed lets a second call blur the columns.
function blurRowsAndTranspose(values, size, radius) {
  const blurred = new Float32Array(values.length);

  for (let row = 0; row < size; row += 1) {
    const getValue = column => values[row * size + clamp(column, 0, size - 1)];
    let sum = 0;

    for (let column = -radius; column <= radius; column += 1) {
      sum += getValue(column);
    }

    for (let column = 0; column < size; column += 1) {
      blurred[column * size + row] = sum / (2 * radius + 1);
      sum += getValue(column + radius + 1) - getValue(column - radius);
    }
  }

  return blurred;
}

/**
 * Returns the box blur of a row-major grid of size by size values. radius is an integer.
 */
export function blurGrid(values, size, radius) {
  return blurRowsAndTranspose(blurRowsAndTranspose(values, size, radius), size, radius);
}
