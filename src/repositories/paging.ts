/** Rows per page of every paged list: about three screens. A shorter page is the last one. */
export const PAGE_SIZE = 30;
