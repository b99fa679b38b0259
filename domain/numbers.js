// The zero of the Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];
const THOUSANDS_SEPARATOR_PATTERN = /(\d)[\p{Zs}.,'’٬](?=\d{3}(?!\d))/gu;

export function convertToAsciiDigits(text) {
  return text.replace(/\p{Nd}/gu, digit => {
    const codePoint = digit.codePointAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find(
      zero => codePoint >= zero && codePoint <= zero + 9,
    );
    return zeroCodePoint ? String(codePoint - zeroCodePoint) : digit;
  });
}

// "09:00", "9.00" and "9" all give ["9"]; "1.250,50" gives ["1250", "50"].
function extractSortedNumbers(text) {
  const digitGroups = convertToAsciiDigits(text)
    .replace(THOUSANDS_SEPARATOR_PATTERN, '$1')
    .match(/\d+/g);
  return (digitGroups ?? [])
    .filter(digitGroup => digitGroup !== '00')
    .map(digitGroup => digitGroup.replace(/^0+(?=\d)/, ''))
    .sort();
}

// Order, separators and script are not differences.
export function hasDifferentNumbers(originalText, translatedText) {
  return (
    extractSortedNumbers(originalText).join() !==
    extractSortedNumbers(translatedText).join()
  );
}
