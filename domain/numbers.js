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

// "09:00", "9.00" and "9" all give ["9"].
function extractSortedNumbers(text) {
  return (text.match(/\d+/g) ?? [])
    .filter(digitGroup => digitGroup !== '00')
    .map(digitGroup => digitGroup.replace(/^0+(?=\d)/, ''))
    .sort();
}

function haveEqualNumbers(texts) {
  const [first, second] = texts.map(text => extractSortedNumbers(text).join());
  return first === second;
}

function removeThousandsSeparators(text) {
  return text.replace(THOUSANDS_SEPARATOR_PATTERN, '$1');
}

// Order, separators and script are not differences. "171 392" can be one number
// or two, so the texts differ only if they do under both readings.
export function hasDifferentNumbers(originalText, translatedText) {
  const texts = [originalText, translatedText].map(convertToAsciiDigits);
  return (
    !haveEqualNumbers(texts) &&
    !haveEqualNumbers(texts.map(removeThousandsSeparators))
  );
}
