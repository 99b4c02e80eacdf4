/** The three macronutrients in display order, each with the colour that it has on every screen. */
export const NUTRIENTS = [
  { key: 'proteinG', label: 'Protein', color: 'green' },
  { key: 'carbG', label: 'Carbs', color: 'info' },
  { key: 'fatG', label: 'Fat', color: 'accent' },
] as const;

export type Nutrient = (typeof NUTRIENTS)[number];
