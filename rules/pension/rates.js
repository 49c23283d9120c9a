/** The dated rates that the pension sheet reads, as name → unit. */
export const PENSION_RATES = {
  pensionPercent: 'percent',
  pensionFloor: 'rupees',
  pensionCeiling: 'rupees',
  serviceGratuityPercent: 'percent',
  gratuityPercent: 'percent',
  gratuityCeiling: 'rupees',
  commutationLimit: 'percent',
  familyPensionPercent: 'percent',
  enhancedFamilyPensionPercent: 'percent',
  familyPensionFloor: 'rupees',
  familyPensionCeiling: 'rupees',
};
