export interface Quantity {
  value: string;
  unit?: string;
}

/** Splits formatted text such as "16 kg", so that the unit can be set smaller than the number. */
export function splitQuantity(text: string): Quantity {
  const [value = '', unit] = text.split(' ');
  return { value, unit };
}
