import type { ContentSection } from '../content/content-section';

export async function readRecipes(_directory: string): Promise<ContentSection<{ id: string }>> {
  return { items: [], save: async () => [] };
}
