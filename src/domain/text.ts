function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Reports whether every word of `query` occurs in `fields`, ignoring letter case and accents. */
export function matchesSearch(query: string, ...fields: (string | undefined)[]): boolean {
  const text = normalizeForSearch(fields.join(' '));
  return normalizeForSearch(query)
    .split(/\s+/)
    .every(word => text.includes(word));
}

/** Returns trimmed text, or undefined for blank text, as the API's optional fields expect. */
export function trimToUndefined(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
