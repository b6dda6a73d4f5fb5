export { default } from "../../screens/FriendsLobby";
