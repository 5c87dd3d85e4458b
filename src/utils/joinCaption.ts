/** Joins the `parts` that are present with middle dots: "12 May · Consulting". */
export function joinCaption(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
