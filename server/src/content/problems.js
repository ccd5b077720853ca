const MAX_QUOTED_LENGTH = 80;

/** The editor's input cannot be used. The message continues a sentence whose subject is the cell or file. */
export class InputError extends Error {}

/** An import was refused. `problems` and `warnings` hold one line for each fault. */
export class ContentError extends Error {
  constructor(problems, warnings = []) {
    super(problems.join('\n'));
    this.name = 'ContentError';
    this.problems = problems;
    this.warnings = warnings;
  }
}

/** Returns the message of an InputError and rethrows any other error. */
export function getInputErrorMessage(error) {
  if (error instanceof InputError) {
    return error.message;
  }

  throw error;
}

export function quoteText(text) {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

/** Returns a column's name with the text that the editor typed in it, such as `lat "north"`. */
export function describeCell(row, columnName) {
  const text = row.cells[columnName];

  return text ? `${columnName} ${quoteText(text)}` : columnName;
}

/** Collects messages by location: `{ fileName, rowNumber }`, or `{ fileName }` for a whole file. */
export function createProblemList() {
  const problems = [];

  return {
    add({ fileName, rowNumber = 0 }, message) {
      problems.push({ fileName, rowNumber, message });
    },

    formatLines() {
      const lines = problems
        .toSorted(
          (first, second) => first.fileName.localeCompare(second.fileName) || first.rowNumber - second.rowNumber
        )
        .map(({ fileName, rowNumber, message }) => `${fileName}${rowNumber ? ` row ${rowNumber}` : ''}: ${message}`);

      return [...new Set(lines)];
    }
  };
}
