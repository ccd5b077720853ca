const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';

// Text that a spreadsheet would run as a formula, or convert to a number, time, date or boolean.
const CONVERTED_TEXT_PATTERNS = [
  /^[=+\-@＝＋－＠]/,
  /^[£$€(]?\.?\d[\d .,:/%)e+-]*(?:am|pm)?$/i,
  new RegExp(`^(?:\\d+[ /-]?${MONTH}|${MONTH}[ /-]?\\d)[\\d ,/-]*$`, 'i'),
  /^(?:true|false)$/i
];

// Leading apostrophes are ignored, so text that already has one gains another and survives unescapeText.
function needsEscape(text) {
  const unprefixedText = text.replace(/^'+/, '');

  return CONVERTED_TEXT_PATTERNS.some(pattern => pattern.test(unprefixedText));
}

export function escapeText(text) {
  return needsEscape(text) ? `'${text}` : text;
}

export function unescapeText(text) {
  return text.startsWith("'") && needsEscape(text) ? text.slice(1) : text;
}
