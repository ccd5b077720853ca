// A relative import, because tools/measureTreeKey.mjs loads this module without Babel.
import { getKeyState } from '../app/helpers/treeKey.js';

/**
 * Answers each question with `valuesByTrait[trait]` until the key finishes, and returns its final state and answers.
 * The answer is "Not sure" when that value is absent or is not among the question's options.
 */
export function runTreeKey(trees, questions, valuesByTrait) {
  const answers = [];
  let keyState = getKeyState(trees, questions, answers);

  while (keyState.question) {
    const { trait, options } = keyState.question;
    const option = options.find(({ value }) => value === valuesByTrait[trait]);

    answers.push({ trait, value: option?.value ?? null });
    keyState = getKeyState(trees, questions, answers);
  }

  return { ...keyState, answers };
}
