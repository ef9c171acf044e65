interface EvaporationInputs {
  concreteTempF: number;
  airTempF: number;
  humidityPct: number;
  /** At the surface of the concrete. */
  windMph: number;
}

/** A negative base has no real power of 2.5, and the vapor pressure below 0 °F is negligible. */
function calculateVaporPressureTerm(tempF: number): number {
  return Math.max(tempF, 0) ** 2.5;
}

/** The ACI 305 estimate, in lb/ft²/h. */
export function calculateEvaporationRate(inputs: EvaporationInputs): number {
  const surfaceTerm = calculateVaporPressureTerm(inputs.concreteTempF);
  const airTerm = (inputs.humidityPct / 100) * calculateVaporPressureTerm(inputs.airTempF);
  return (surfaceTerm - airTerm) * (1 + 0.4 * inputs.windMph) * 1e-6;
}
