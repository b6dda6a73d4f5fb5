export { default } from "../../screens/FriendsJoinRoom";
