/**
 * Runs in the page. Imitates a phone's 200% text size, which react-native-web lacks, with the app's limits for
 * titles, section headings and text fields. Native bars keep their size.
 */
export function enlargeText() {
  function getScale(element, fontSize) {
    if (fontSize >= 28 || element.tagName === 'INPUT') {
      return 1.4;
    }

    return fontSize >= 20 ? 1.6 : 2;
  }

  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')];
  const measurements = elements
    .filter(element => !element.closest('[data-testid="native-bar"]'))
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);

      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });

  for (const { element, fontSize, lineHeight } of measurements) {
    element.style.fontSize = `${fontSize * getScale(element, fontSize)}px`;
    element.style.lineHeight = `${lineHeight * getScale(element, fontSize)}px`;
  }
}
