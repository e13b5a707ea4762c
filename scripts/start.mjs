import { expo } from "./expo.mjs";

console.log(`
In a browser: open the address printed below.
On a phone:   install a development build (docs/phone.md), join this computer's
              network and set the build's bundler address to this computer and port.
`);
expo(["start", ...process.argv.slice(2)]);
