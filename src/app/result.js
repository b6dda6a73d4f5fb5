export { default } from "../screens/Result";
