/** The form in which text is compared in a search, so that letter case never matters. */
export const searchable = (text: string) =>
  text.normalize('NFKC').toUpperCase().toLowerCase().replaceAll('ς', 'σ').trim();
