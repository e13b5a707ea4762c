export { overdrawn, shoeSize, type Unseen, unseenIn } from "./counts";
export { type GapReason, gapsIn } from "./gaps";
