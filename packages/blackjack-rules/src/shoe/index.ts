export { overdrawn, shoeSize, type Unseen, unseenIn } from "./counts";
