import EmblemCard from "../../components/EmblemCard";
import { useAnnouncement } from "../../hooks/useAnnouncement";

/** One state of a friends screen, with `children` as the way forward. */
const StateCard = ({ title, message, ...cardProps }) => {
  useAnnouncement([title, message].filter(Boolean).join(". "));
  return (
    <EmblemCard key={title} title={title} message={message} {...cardProps} />
  );
};

export default StateCard;
