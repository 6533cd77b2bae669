/** The form in which text is compared in a search, so that letter case never matters. */
export const searchable = (text: string) =>
  text.normalize('NFKC').toUpperCase().toLowerCase().replaceAll('ς', 'σ').trim();

type Named = { name: string } | { displayName: string };

// A directory's people and teams never change, and each search goes through all of them.
const searchableNames = new WeakMap<Named, string>();

function searchableNameOf(named: Named): string {
  let name = searchableNames.get(named);
  if (name === undefined) {
    name = searchable('name' in named ? named.name : named.displayName);
    searchableNames.set(named, name);
  }
  return name;
}

/** Tests whether a person's or team's name holds the query. All hold an empty one. */
export function matching(query = ''): (named: Named) => boolean {
  const wanted = searchable(query);
  return (named) => wanted === '' || searchableNameOf(named).includes(wanted);
}
