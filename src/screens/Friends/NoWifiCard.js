import Button from "../../components/Button";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import { navigateHome } from "../navigation";

import StateCard from "./StateCard";

const NoWifiCard = () => (
  <StateCard
    title={formatMessage("friends.noWifi.title")}
    message={formatMessage("friends.noWifi.message")}
    expression="sleepy"
    emblemColor={COLORS.purple}
  >
    <Text size={14} isSecondary isCentered>
      {formatMessage("friends.noWifi.tip")}
    </Text>
    <Button
      label={formatMessage("friends.noWifi.playSolo")}
      icon="home"
      color={COLORS.yellow}
      onPress={navigateHome}
    />
  </StateCard>
);

export default NoWifiCard;
