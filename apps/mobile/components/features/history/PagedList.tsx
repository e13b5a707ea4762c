import { type ReactElement, useCallback, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useAppDispatch } from "@/state/hooks";
import type { Thunk } from "@/state/makeStore";
import type { PageQuery } from "@/storage/history";
import { SPACE } from "@/theme/tokens";
import { Pending } from "../common/Pending";
import { useLoaded } from "../common/useLoaded";

const PAGE_SIZE = 30;
const FIRST_DRAWN = 8;

/** Records from the database, newest first, a page at a time. `load` must keep its identity between renders. */
export function PagedList<T extends { id: string; number: number }>({
  load,
  draw,
  header,
  empty,
}: {
  load: (page: PageQuery) => Thunk<Promise<T[]>>;
  draw: (item: T) => ReactElement;
  header?: ReactElement;
  empty: string;
}) {
  const dispatch = useAppDispatch();
  const shown = useRef(PAGE_SIZE);
  // Coming back reads as many as were shown, so that the list keeps its place.
  const head = useLoaded(
    useCallback(
      () => load({ before: Number.MAX_SAFE_INTEGER, limit: shown.current }),
      [load],
    ),
  );
  const [tail, setTail] = useState<{ after: T[] | undefined; items: T[] }>({
    after: undefined,
    items: [],
  });
  const items = [
    ...(head.value ?? []),
    ...(tail.after === head.value ? tail.items : []),
  ];

  async function loadMore() {
    const last = items.at(-1);
    if (!last || items.length < shown.current) return;
    shown.current = items.length + PAGE_SIZE;
    const page = await dispatch(
      load({ before: last.number, limit: PAGE_SIZE }),
    ).catch(() => null);
    if (page)
      setTail({
        after: head.value,
        items: [...items.slice(head.value?.length), ...page],
      });
    else head.reload();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => draw(item)}
      initialNumToRender={FIRST_DRAWN}
      windowSize={7}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={<Pending loaded={head} empty={empty} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: SPACE.s },
});
