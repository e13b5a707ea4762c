import { useDispatch, useSelector, useStore } from "react-redux";
import type { State, Store } from "./makeStore";

export const useAppDispatch = useDispatch.withTypes<Store["dispatch"]>();
export const useAppSelector = useSelector.withTypes<State>();
export const useAppStore = useStore.withTypes<Store>();
