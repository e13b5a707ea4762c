import NetInfo from "@react-native-community/netinfo";

// The reachability test would ping an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}

/** Returns a function that stops listening. */
export function whenOnline(listener: () => void) {
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) listener();
  });
}
