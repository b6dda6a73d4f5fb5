import Problem from "../Problem";

const NotFound = () => <Problem kind="notFound" />;

export default NotFound;
