import EmblemCard from "../../components/EmblemCard";
import Text from "../../components/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";

/** One state of a friends screen, with `children` as the way forward. */
const StateCard = ({ title, message, children, ...cardProps }) => {
  useAnnouncement([title, message].filter(Boolean).join(". "));
  return (
    <EmblemCard key={title} title={title} {...cardProps}>
      {message && (
        <Text size={17} isSecondary isCentered>
          {message}
        </Text>
      )}
      {children}
    </EmblemCard>
  );
};

export default StateCard;
