export type Device = {
  name: string;
  viewport: { width: number; height: number };
  colourSchemes: ('light' | 'dark')[];
};

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

/** A variant is one device in one colour scheme. */
export function getVariantName(deviceName: string, colourScheme: string): string {
  return `${deviceName}-${colourScheme}`;
}

/** Returns the devices with only the colour schemes whose variant name matches `variantFilter`. */
export function selectDevices(variantFilter: RegExp): Device[] {
  return Object.entries(VIEWPORTS)
    .map(([name, viewport]) => ({
      name,
      viewport,
      colourSchemes: (['light', 'dark'] as const).filter(scheme => variantFilter.test(getVariantName(name, scheme))),
    }))
    .filter(device => device.colourSchemes.length > 0);
}
