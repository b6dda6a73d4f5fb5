export { default } from "../../screens/GamePlay";
