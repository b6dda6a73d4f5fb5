import RoomLoader from "../Friends/RoomLoader";

const loadRoom = () => import("./JoinRoom");

const FriendsJoinRoom = () => <RoomLoader loadRoom={loadRoom} />;

export default FriendsJoinRoom;
