export { default } from "../screens/Licenses";
