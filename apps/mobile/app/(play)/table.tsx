import { useRouteLinks } from "@/components/features/table/routeLinks";
import { Table } from "@/components/features/table/Table";
import { useAppSelector } from "@/state/hooks";
import { OPEN_ROUND, selectHasRound } from "@/state/table/roundView";

export default function TableRoute() {
  const links = useRouteLinks();
  const playing = useAppSelector((state) => selectHasRound(state, OPEN_ROUND));
  return playing && <Table links={links} />;
}
