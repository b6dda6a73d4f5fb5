export { default } from "../../screens/FriendsHostRoom";
