/** The volume of one mole of any gas at room temperature and pressure. */
export const MOLAR_GAS_VOLUME_DM3 = 24;

export function calculateGasVolume(moles: number): number {
  return moles * MOLAR_GAS_VOLUME_DM3;
}

export function calculateMolesOfGas(volumeDm3: number): number {
  return volumeDm3 / MOLAR_GAS_VOLUME_DM3;
}
