export default { title: "Friends" };
