import { Redirect } from "expo-router";
import { useState } from "react";
import { useRouteLinks } from "@/components/features/table/routeLinks";
import { Table } from "@/components/features/table/Table";
import { useAppSelector } from "@/state/hooks";
import {
  selectActiveSession,
  selectLatestSession,
} from "@/state/session/selectors";

/** A session that ends here leads on to its review. */
export default function TableRoute() {
  const links = useRouteLinks();
  const activeId = useAppSelector((state) => selectActiveSession(state)?.id);
  const latestId = useAppSelector((state) => selectLatestSession(state)?.id);
  const [id] = useState(activeId);
  if (activeId) return <Table key={activeId} links={links} />;
  return (
    <Redirect
      href={
        id && id === latestId ? { pathname: "/session", params: { id } } : "/"
      }
    />
  );
}
