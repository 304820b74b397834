import Fuse from 'fuse.js/basic';

import { TECHNIQUES, type Technique } from '@/catalog/techniques';

/** No name or alias is this long, and fuzzy matching slows down with the query's length. */
const MAX_QUERY_LENGTH = 60;

/** About one wrong letter in four. */
const TYPO_THRESHOLD = 0.3;

/** Drops spaces, hyphens and emoji, so that "T stop", "t-stop" and "tstop" are one query. */
function removeSeparators(text: string): string {
    return text.replace(/[^\p{L}\p{N}]/gu, '');
}

const searchIndex = new Fuse(TECHNIQUES, {
    keys: [
        { name: 'name', weight: 3, getFn: ({ name }) => removeSeparators(name) },
        { name: 'aliases', getFn: ({ aliases }) => aliases.map(removeSeparators) },
    ],
    ignoreDiacritics: true,
    ignoreLocation: true,
    threshold: TYPO_THRESHOLD,
});

/** The best match comes first. A blank query returns the whole catalog in its own order. */
export function searchTechniques(query: string): readonly Technique[] {
    if (query.trim() === '') {
        return TECHNIQUES;
    }
    const pattern = removeSeparators(query);
    if (pattern === '' || pattern.length > MAX_QUERY_LENGTH) {
        return [];
    }
    return searchIndex.search(pattern).map((result) => result.item);
}
