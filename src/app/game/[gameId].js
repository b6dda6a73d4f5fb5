export { default } from "../../screens/GameDetail";
