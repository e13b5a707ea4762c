import "@/components/ui/tap/Spotlight";

// The script names its controls with plain strings.
declare module "@/components/ui/tap/Spotlight" {
  interface Anchors {
    [name: string]: true;
  }
}
