import Button from "../../components/Button";
import { COLORS } from "../../constants/colors";
import { useServices } from "../../hooks/useServices";
import { formatMessage } from "../../i18n";

import StateCard from "./StateCard";

const PermissionCard = () => {
  const { network } = useServices();
  return (
    <StateCard
      title={formatMessage("friends.permission.title")}
      message={formatMessage("friends.permission.message")}
      expression="curious"
      emblemColor={COLORS.pink}
    >
      <Button
        label={formatMessage("friends.permission.openSettings")}
        icon="settings"
        color={COLORS.yellow}
        onPress={network.openPermissionSettings}
      />
    </StateCard>
  );
};

export default PermissionCard;
