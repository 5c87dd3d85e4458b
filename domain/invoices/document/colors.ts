/** An invoice is a paper document, so it has one palette in light and dark mode. */
export const DOCUMENT_COLORS = {
  page: '#FFFFFF',
  text: '#1F2937',
  secondary: '#5F6673',
  accent: '#4338CA',
  tint: '#EEF2FF',
  border: '#E5E7EB',
};
