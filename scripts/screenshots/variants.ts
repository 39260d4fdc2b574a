export type Device = {
  name: string;
  viewport: { width: number; height: number };
  fontScale: number;
  colourSchemes: ('light' | 'dark')[];
};

const DEVICES: Device[] = [
  { name: 'small', viewport: { width: 320, height: 568 }, fontScale: 1, colourSchemes: ['light', 'dark'] },
  { name: 'phone', viewport: { width: 390, height: 844 }, fontScale: 1, colourSchemes: ['light', 'dark'] },
  { name: 'tablet', viewport: { width: 1180, height: 820 }, fontScale: 1, colourSchemes: ['light', 'dark'] },
  { name: 'large-text', viewport: { width: 390, height: 844 }, fontScale: 2, colourSchemes: ['light'] },
];

/** A variant is one device in one colour scheme. */
export function getVariantName(device: Device, colourScheme: string): string {
  return `${device.name}-${colourScheme}`;
}

/** Returns the devices with only the colour schemes whose variant name matches `variantFilter`. */
export function selectDevices(variantFilter: RegExp): Device[] {
  return DEVICES.map(device => ({
    ...device,
    colourSchemes: device.colourSchemes.filter(scheme => variantFilter.test(getVariantName(device, scheme))),
  })).filter(device => device.colourSchemes.length > 0);
}
