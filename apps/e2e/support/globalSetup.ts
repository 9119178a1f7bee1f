export { createSnapshot as default } from "./database";
