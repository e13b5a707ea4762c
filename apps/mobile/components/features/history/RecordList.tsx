import type { Totals } from "@blackjack/rules";
import { type ReactElement, useEffect, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SPACE } from "@/theme/tokens";
import { type Query, QueryStatus } from "../common/QueryStatus";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { GroupHeading } from "./GroupHeading";
import { JoinedRow } from "./JoinedRow";

const FIRST_DRAWN = 12;

type Group<T> = { title: string; totals?: Totals; records: [T, ...T[]] };
type Row<T> = { key: string; group: Group<T>; record?: T };

function rowsOf<T extends { id: string }>(group: Group<T>): Row<T>[] {
  return [
    { key: `above ${group.records[0].id}`, group },
    ...group.records.map((record) => ({ key: record.id, group, record })),
  ];
}

/** Records under headings that total them. It reads further pages as its end comes near. */
export function RecordList<T extends { id: string }>({
  query,
  groups,
  groupTestID,
  draw,
  header,
  empty,
}: {
  query: Query & { hasNextPage: boolean; fetchNextPage(): unknown };
  groups: Group<T>[];
  groupTestID: string;
  draw: (record: T) => ReactElement;
  header?: ReactElement;
  empty: string;
}) {
  const rows = groups.flatMap(rowsOf);
  const [reached, setReached] = useState(0);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const idle = hasNextPage && !isFetching && !isError;
  useRefetchOnFocus(query);
  // One page may not be enough, since a month waits until all of it is read.
  useEffect(() => {
    if (idle && rows.length <= reached) fetchNextPage();
  }, [idle, rows, reached, fetchNextPage]);

  return (
    <FlatList
      testID="record-list"
      data={rows}
      renderItem={({ item: { group, record } }) =>
        record ? (
          <JoinedRow
            first={record === group.records[0]}
            last={record === group.records.at(-1)}
          >
            {draw(record)}
          </JoinedRow>
        ) : (
          <GroupHeading
            testID={groupTestID}
            title={group.title}
            totals={group.totals}
          />
        )
      }
      initialNumToRender={FIRST_DRAWN}
      windowSize={3}
      onEndReachedThreshold={2}
      onEndReached={() => setReached(rows.length)}
      ListHeaderComponent={header}
      ListFooterComponent={
        rows.length === 0 || isError || hasNextPage ? (
          <QueryStatus
            query={{ ...query, isFetching: isFetching || hasNextPage }}
            empty={empty}
          />
        ) : null
      }
      contentContainerStyle={styles.list}
    />
  );
}

// No `gap`: a list whose window starts between two rows mounts every row above them.
const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
});
