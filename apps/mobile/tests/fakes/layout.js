// Jest lays nothing out, so a test says where on the screen the views that matter are.
import { ScrollView, View } from "react-native";

const NOWHERE = [-1000, -1000, 0, 0];
let frames = {};

/** `[left, top, width, height]` by test id. `viewport` is the frame of a scroll view. */
export function place(byId) {
  frames = byId;
}

export function frameOf(id) {
  const [left, top, width, height] = frames[id] ?? NOWHERE;
  return { left, top, right: left + width, bottom: top + height };
}

View.prototype.getBoundingClientRect = function () {
  return frameOf(this.props.testID);
};
ScrollView.prototype.getNativeScrollRef = () =>
  frames.viewport && { getBoundingClientRect: () => frameOf("viewport") };

/** A native view and those around it, innermost first. */
export function hostsFrom(node) {
  if (!node) return [];
  const outer = hostsFrom(node.parent);
  return typeof node.type === "string" ? [node, ...outer] : outer;
}
