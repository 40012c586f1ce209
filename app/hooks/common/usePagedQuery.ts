import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Page, PageCursor } from '../../api/fetchPage';

/** Pages through a Firestore query. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchItems: (cursor: PageCursor) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchItems(pageParam),
    initialPageParam: null as PageCursor,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
