export type NumberKey = 'sign' | 'point' | 'power';

const POWER_OF_TEN = '×10^';

/** Returns a number field's text after one of its own keys. After ×10^, the sign is the exponent's. */
export function applyNumberKey(text: string, key: NumberKey): string {
  const powerIndex = text.indexOf(POWER_OF_TEN);
  const hasPower = powerIndex >= 0;
  if (key === 'point') {
    return hasPower || text.includes('.') ? text : `${text}${/\d/.test(text) ? '' : '0'}.`;
  }
  if (key === 'power') {
    return hasPower ? text : `${text}${/\d/.test(text) ? '' : '1'}${POWER_OF_TEN}`;
  }
  const signIndex = hasPower ? powerIndex + POWER_OF_TEN.length : 0;
  const signedText = text.slice(signIndex).trimStart();
  const unsignedText = signedText.replace(/^[-−–+]/, '');
  return text.slice(0, signIndex) + (/^[-−–]/.test(signedText) ? unsignedText : `−${unsignedText}`);
}
